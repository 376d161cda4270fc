import type { DayValue } from '@/src/charts/scale';
import { parseNumber } from '@/src/numbers/parse-number';

import { oldestFirst, type LabResult } from './lab-result';

export interface Series {
  unit: string;
  points: (DayValue & { result: LabResult })[];
}

/** One line for each unit, since units are never converted. A value like "<5" is left out. */
export function seriesByUnit(results: readonly LabResult[]): Series[] {
  const points = oldestFirst(results).flatMap((result) => {
    const { value } = parseNumber(result.rawValue, result.unit);
    return value === undefined ? [] : { day: result.takenOn, value, result };
  });
  return [...new Set(points.map(({ result }) => result.unit))].map((unit) => ({
    unit,
    points: points.filter(({ result }) => result.unit === unit),
  }));
}
