import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { usePalette } from '@/hooks/use-palette';
import { dayPosition } from '@/src/charts/scale';
import { formatDay } from '@/src/time/format';

import { ChartFrame, type ChartProps } from './ChartFrame';

/** Values, oldest first, on a true time axis. `marked` draws a dot on each. */
export function LineChart({
  points,
  summary,
  marked,
}: ChartProps & { marked: boolean }): ReactElement | null {
  const palette = usePalette();
  const first = points[0]?.day;
  const last = points.at(-1)?.day;
  if (!first || !last) return null;
  const stroke = { stroke: palette.neutral, strokeWidth: 2.5 };

  return (
    <ChartFrame
      points={points}
      summary={summary}
      labels={[...new Set([first, last])].map((day) => formatDay(day))}
    >
      {({ x, y }) => {
        const dots = points.map(({ day, value }) => ({
          cx: x(dayPosition(day, first, last)),
          cy: y(value),
        }));
        return (
          <>
            <Path
              d={`M${dots.map(({ cx, cy }) => `${cx} ${cy}`).join('L')}`}
              fill="none"
              strokeLinejoin="round"
              {...stroke}
            />
            {dots.slice(marked ? 0 : -1).map((dot, index) => (
              <Circle key={index} {...dot} r={4.5} fill={palette.card} {...stroke} />
            ))}
          </>
        );
      }}
    </ChartFrame>
  );
}
