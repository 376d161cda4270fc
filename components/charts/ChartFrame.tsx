import { Fragment, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Line, Text as SvgText } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { FONTS, TYPE_SCALE } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { axisTop, type DayValue } from '@/src/charts/scale';

const HEIGHT = 156;
const MARGIN = 8;
const DIGIT_WIDTH = 8;
const USUAL_WIDTH = 324;

/** Turns a position from 0 to 1, and a value, into drawing coordinates. */
interface Plot {
  x(position: number): number;
  y(value: number): number;
}

export interface ChartProps {
  points: readonly DayValue[];
  /** What a screen reader says in place of the drawing. */
  summary: string;
}

interface Props extends ChartProps {
  /** Spread evenly along the bottom. */
  labels: string[];
  onTouch?: (position: number) => void;
  children: (plot: Plot) => ReactNode;
}

/** The axes that every chart shares. */
export function ChartFrame({ points, summary, labels, onTouch, children }: Props): ReactElement {
  const palette = usePalette();
  const [width, setWidth] = useState(USUAL_WIDTH);
  const top = axisTop(points);
  const ticks = [0, top / 2, top];
  const left = Math.max(...ticks.map((tick) => String(tick).length)) * DIGIT_WIDTH + 1.5 * MARGIN;
  const span = width - left - MARGIN;
  const plot: Plot = {
    x: (position) => left + position * span,
    y: (value) => HEIGHT - MARGIN - (value / top) * (HEIGHT - 2 * MARGIN),
  };

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      // A screen that is hidden under another measures zero.
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      <Svg width={width} height={HEIGHT}>
        {ticks.map((tick) => (
          <Fragment key={tick}>
            <Line x1={left} x2={width} y1={plot.y(tick)} y2={plot.y(tick)} stroke={palette.line} />
            <SvgText
              x={0}
              y={plot.y(tick) + 4}
              fill={palette.muted}
              fontFamily={FONTS.body}
              fontSize={TYPE_SCALE.small[0]}
            >
              {String(tick)}
            </SvgText>
          </Fragment>
        ))}
        {children(plot)}
      </Svg>
      <View
        className={`flex-row gap-3 ${labels.length > 1 ? 'justify-between' : 'justify-center'}`}
        style={{ paddingLeft: left }}
      >
        {labels.map((label) => (
          <Text key={label} variant="caption" className="shrink">
            {label}
          </Text>
        ))}
      </View>
      {onTouch && (
        <View
          className="absolute inset-0"
          onStartShouldSetResponder={() => true}
          onResponderRelease={({ nativeEvent }) => onTouch((nativeEvent.locationX - left) / span)}
        />
      )}
    </View>
  );
}
