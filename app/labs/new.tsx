import type { ReactElement } from 'react';

import { LabEntry } from '@/components/labs/LabEntry';

export default function NewLabScreen(): ReactElement {
  return <LabEntry />;
}
