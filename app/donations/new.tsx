import type { ReactElement } from 'react';

import { DonationEntry } from '@/components/donations/DonationEntry';

export default function NewDonationScreen(): ReactElement {
  return <DonationEntry />;
}
