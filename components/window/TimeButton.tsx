import type { ReactElement } from 'react';

import { PickerButton } from '@/components/ui/PickerButton';
import { formatTime } from '@/src/time/format';
import {
  clockOf,
  resolveClock,
  stampBeside,
  type Instant,
  type TimeRange,
} from '@/src/time/instant';

interface Props {
  title: string;
  value: Instant;
  /** The times allowed, asked for at the moment of picking. */
  rangeAt: (now: number) => TimeRange;
  onChange: (time: number) => void;
  label?: string;
  checked?: boolean;
}

export function TimeButton({
  title,
  value,
  rangeAt,
  onChange,
  label,
  checked,
}: Props): ReactElement {
  function pick(clock: string): string | void {
    const range = rangeAt(Date.now());
    const time = resolveClock(clock, value, range);
    if (time !== undefined) return onChange(time);
    const [from, to] = [range.from, range.to].map((end) => formatTime(stampBeside(value, end)));
    return `Pick a time from ${from} to ${to}.`;
  }

  return (
    <PickerButton
      label={label ?? formatTime(value)}
      purpose={title}
      checked={checked}
      title={title}
      mode="time"
      value={clockOf(value)}
      onPick={pick}
    />
  );
}
