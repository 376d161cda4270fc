import { denoise } from '@/src/numbers/decimal';
import type { Day } from '@/src/time/day';

export interface DayValue {
  day: Day;
  value: number;
}

/** The top of a value axis that starts at zero: a round number whose half is round too. */
export function axisTop(points: readonly DayValue[]): number {
  const largest = points.reduce((max, { value }) => Math.max(max, value), 0) || 1;
  const magnitude = 10 ** Math.floor(Math.log10(Math.max(largest, 0.1)));
  const step = [1, 1.6, 2, 3, 4, 5, 6, 8].find((each) => each * magnitude >= largest) ?? 10;
  return denoise(step * magnitude);
}

/** Where `day` lies on a true time axis, from 0 to 1. An axis of one day puts it in the middle. */
export function dayPosition(day: Day, first: Day, last: Day): number {
  if (first === last) return 0.5;
  return (Date.parse(day) - Date.parse(first)) / (Date.parse(last) - Date.parse(first));
}
