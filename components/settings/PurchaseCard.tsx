import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { LiveRegion } from '@/components/ui/LiveRegion';
import { Note } from '@/components/ui/Note';
import { Text } from '@/components/ui/Text';
import { usePurchases } from '@/hooks/use-purchases';
import { useServices } from '@/hooks/use-services';
import { useIsPaid } from '@/hooks/use-tier';
import type { Billing } from '@/src/billing/billing';
import { FREE_DAYS, GRACE_DAYS } from '@/src/billing/tier';

export function PurchaseCard(): ReactElement {
  const { billing } = useServices();
  const isPaid = useIsPaid();
  return (
    <Card>
      <Text variant="title">{isPaid ? 'Full history is unlocked' : 'Full history'}</Text>
      <Text color="muted">
        {isPaid
          ? `History and the charts show everything. If the store can’t be reached, they stay unlocked for ${GRACE_DAYS} days.`
          : `See history and charts beyond the last ${FREE_DAYS} days. Everything else, export included, is always free.`}
      </Text>
      {billing ? (
        <PurchaseButtons billing={billing} isPaid={isPaid} />
      ) : (
        <Note text="Purchases are not available in this build." />
      )}
    </Card>
  );
}

function PurchaseButtons({ billing, isPaid }: { billing: Billing; isPaid: boolean }): ReactElement {
  const { waitingFor, outcome, ask } = usePurchases(billing);
  const status = waitingFor ? 'Waiting for the store…' : outcome;
  return (
    <>
      {!isPaid && (
        <>
          <Button label="Unlock" busy={waitingFor === 'purchase'} onPress={() => ask('purchase')} />
          <Button
            variant="outlined"
            label="Restore purchase"
            busy={waitingFor === 'restore'}
            onPress={() => ask('restore')}
          />
        </>
      )}
      {status ? (
        <LiveRegion announcement={status}>
          <Note text={status} />
        </LiveRegion>
      ) : null}
    </>
  );
}
