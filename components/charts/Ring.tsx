import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import type { ColorName } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

interface Props {
  size: number;
  /** From 0 to 1, drawn clockwise from the top. */
  fraction: number;
  color: ColorName;
  label: string;
  children: ReactNode;
}

export function Ring({ size, fraction, color, label, children }: Props): ReactElement {
  const centre = size / 2;
  const strokeWidth = size / 12;
  const r = centre - strokeWidth / 2;
  const circle = {
    cx: centre,
    cy: centre,
    r,
    strokeWidth,
    stroke: usePalette()[color],
    fill: 'none',
  };
  const circumference = 2 * Math.PI * r;
  return (
    <View accessible role="timer" aria-label={label} style={{ width: size }}>
      <Svg width={size} height={size}>
        <Circle {...circle} strokeOpacity={0.2} />
        <Circle
          {...circle}
          strokeLinecap="round"
          strokeDasharray={[circumference * fraction, circumference]}
          transform={`rotate(-90 ${centre} ${centre})`}
        />
      </Svg>
      <View className="absolute inset-0 items-center justify-center">{children}</View>
    </View>
  );
}
