import { memo, type ReactElement } from 'react';

import { Ring } from '@/components/charts/Ring';
import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/constants/theme';
import { useClock } from '@/hooks/use-clock';
import { useTextScale } from '@/hooks/use-text-room';
import { MODEL } from '@/src/absorption/model';
import { minutesLeft } from '@/src/windows/timing';
import type { AbsorptionWindow } from '@/src/windows/window';

interface Props {
  window: AbsorptionWindow;
  size: number;
  /** One colour for the ring and its text, on a filled surface. */
  color?: ColorName;
}

/** The only part of a screen that re-renders as time passes. */
export const Countdown = memo(function Countdown({ window, size, color }: Props): ReactElement {
  const minutes = useClock((now) => minutesLeft(window, now));
  return (
    <Ring
      size={size * useTextScale()}
      fraction={minutes / MODEL.windowMinutes}
      color={color ?? 'primary'}
      label={`${minutes} min left`}
    >
      <Text variant="title" color={color}>
        {minutes}
      </Text>
      <Text variant="caption" color={color} className="-mt-1">
        min left
      </Text>
    </Ring>
  );
});
