import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { PurchaseCancelled, type Billing } from '@/src/billing/billing';
import { recordAnswer, refreshEntitlement } from '@/src/billing/entitlement';
import { PRODUCT_ID } from '@/src/billing/tier';

import { useServices } from './use-services';
import { useStore } from './use-store';
import { useTask } from './use-task';

type Request = 'purchase' | 'restore';

const NOT_ACTIVE: Record<Request, string> = {
  purchase: 'The store hasn’t confirmed the purchase yet.',
  restore: 'The store has no purchase to restore.',
};

interface Purchases {
  waitingFor: Request | undefined;
  /** How the last request ended. */
  outcome: string | undefined;
  ask(request: Request): void;
}

export function usePurchases(billing: Billing): Purchases {
  const store = useStore();
  const [waitingFor, run] = useTask<Request>();
  const [outcome, setOutcome] = useState<string>();

  async function ask(request: Request): Promise<void> {
    setOutcome(undefined);
    try {
      const entitlement = await (request === 'purchase'
        ? billing.purchase(PRODUCT_ID)
        : billing.restore());
      recordAnswer(store, entitlement);
      setOutcome(entitlement.active ? 'Your purchase is active. Thank you.' : NOT_ACTIVE[request]);
    } catch (error) {
      setOutcome(
        error instanceof PurchaseCancelled
          ? 'Purchase cancelled. Nothing has changed.'
          : 'The store couldn’t finish that. Check your connection and try again.',
      );
    }
  }
  return { waitingFor, outcome, ask: (request) => run(request, () => ask(request)) };
}

/** Asks the app store at launch and on each return to the app. Nothing waits for its answer. */
export function useEntitlementRefresh(): void {
  const store = useStore();
  const { billing } = useServices();
  useEffect(() => {
    if (!billing) return undefined;
    void refreshEntitlement(store, billing);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refreshEntitlement(store, billing);
    });
    return () => subscription.remove();
  }, [store, billing]);
}
