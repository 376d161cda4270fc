import { firstFreeDay, isPaid } from '@/src/billing/tier';
import type { Day } from '@/src/time/day';

import { useClock, useToday } from './use-clock';
import { useServices } from './use-services';
import { useRecords } from './use-store';

export function useIsPaid(): boolean {
  const [entitlement] = useRecords('entitlement');
  const { billing } = useServices();
  return useClock((now) => billing !== undefined && isPaid(entitlement, now));
}

/** The oldest day that History and the lab charts may show. The paid tier has none. */
export function useOldestShownDay(): Day | undefined {
  const today = useToday();
  return useIsPaid() ? undefined : firstFreeDay(today);
}
