import { firstFreeDay, isPaid } from '@/src/billing/tier';
import type { Day } from '@/src/time/day';

import { useClock, useToday } from './use-clock';
import { useRecords } from './use-store';

export function useIsPaid(): boolean {
  const [entitlement] = useRecords('entitlement');
  return useClock((now) => isPaid(entitlement, now));
}

/** The oldest day that History and the lab charts may show. The paid tier has none. */
export function useOldestShownDay(): Day | undefined {
  const today = useToday();
  return useIsPaid() ? undefined : firstFreeDay(today);
}
