import { shiftDay, type Day } from '@/src/time/day';
import { HOUR, timeOf } from '@/src/time/instant';

import type { Entitlement } from './billing';

export const PRODUCT_ID = 'ochre.full_history';
export const FREE_DAYS = 30;
export const GRACE_DAYS = 7;

export function isPaid(entitlement: Entitlement | undefined, now: number): boolean {
  if (!entitlement?.active) return false;
  return now - timeOf(entitlement.checkedAt) <= GRACE_DAYS * 24 * HOUR;
}

/** The oldest day that the free tier shows. Today is one of its days. */
export function firstFreeDay(today: Day): Day {
  return shiftDay(today, 1 - FREE_DAYS);
}
