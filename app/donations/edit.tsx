import type { ReactElement } from 'react';

import { DonationEntry } from '@/components/donations/DonationEntry';
import { WithRecord } from '@/components/WithRecord';
import { useRouteRecord } from '@/hooks/use-route-param';

export default function EditDonationScreen(): ReactElement {
  return (
    <WithRecord what="donation" record={useRouteRecord('donations')}>
      {(donation) => <DonationEntry key={donation.id} existing={donation} />}
    </WithRecord>
  );
}
