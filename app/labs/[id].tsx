import type { ReactElement } from 'react';

import { LabEntry } from '@/components/labs/LabEntry';
import { WithRecord } from '@/components/WithRecord';
import { useRouteRecord } from '@/hooks/use-route-param';

export default function EditLabScreen(): ReactElement {
  return (
    <WithRecord what="result" record={useRouteRecord('labs')}>
      {(result) => <LabEntry key={result.id} existing={result} />}
    </WithRecord>
  );
}
