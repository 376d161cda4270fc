import { useMemo } from 'react';

import { closedOldestFirst, totalsByDay, type DayTotals } from '@/src/history/day-totals';
import { dayOf, type Day } from '@/src/time/day';
import type { ClosedWindow } from '@/src/windows/window';

import { useRecords } from './use-store';
import { useOldestShownDay } from './use-tier';

interface History {
  /** What the tier shows, newest first. */
  shown: ClosedWindow[];
  lockedCount: number;
  /** The day of the oldest closed window, if there is one. */
  firstDay: Day | undefined;
}

export function useHistory(): History {
  const windows = useRecords('windows');
  const oldestShownDay = useOldestShownDay();
  return useMemo(() => {
    const closed = closedOldestFirst(windows);
    const firstDay = closed[0] && dayOf(closed[0].startAt);
    const shown = closed
      .filter(({ startAt }) => !oldestShownDay || startAt >= oldestShownDay)
      .reverse();
    return { shown, lockedCount: closed.length - shown.length, firstDay };
  }, [windows, oldestShownDay]);
}

export function useDayTotals(): DayTotals {
  const windows = useRecords('windows');
  return useMemo(() => totalsByDay(windows), [windows]);
}
