import type { ReactElement } from 'react';
import { Rect } from 'react-native-svg';

import { usePalette } from '@/hooks/use-palette';
import type { Day } from '@/src/time/day';

import { ChartFrame, type ChartProps } from './ChartFrame';

/** Keeps an empty day visible as a stub. */
const LEAST_HEIGHT = 2;
const GAP_SHARE = 0.3;

interface Props extends ChartProps {
  labelOf: (day: Day) => string;
  selectedDay: Day | undefined;
  onSelect: (day: Day | undefined) => void;
}

export function BarChart({ points, summary, labelOf, selectedDay, onSelect }: Props): ReactElement {
  const palette = usePalette();
  const ends = [...points.slice(0, 1), ...points.slice(-1)];
  return (
    <ChartFrame
      points={points}
      summary={summary}
      labels={ends.map(({ day }) => labelOf(day))}
      onTouch={(position) => {
        const day = points[Math.floor(position * points.length)]?.day;
        onSelect(day === selectedDay ? undefined : day);
      }}
    >
      {({ x, y }) => {
        const width = (x(1 / points.length) - x(0)) * (1 - GAP_SHARE);
        return points.map(({ day, value }, index) => {
          const height = Math.max(y(0) - y(value), LEAST_HEIGHT);
          const fill = value > 0 ? palette['non-heme'] : palette.line;
          return (
            <Rect
              key={day}
              x={x((index + GAP_SHARE / 2) / points.length)}
              y={y(0) - height}
              width={width}
              height={height}
              rx={Math.min(width / 3, height / 2, 4)}
              fill={day === selectedDay ? palette.ink : fill}
            />
          );
        });
      }}
    </ChartFrame>
  );
}
