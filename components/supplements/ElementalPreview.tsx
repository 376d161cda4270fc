import type { ReactElement } from 'react';

import { LiveRegion } from '@/components/ui/LiveRegion';
import { Note } from '@/components/ui/Note';
import { mg } from '@/src/numbers/decimal';
import { elementalMgOf, elementalWorking, type Tablets } from '@/src/supplements/supplement';

export function ElementalPreview({ tablets }: { tablets: Tablets }): ReactElement {
  const title = `${mg(elementalMgOf(tablets))} elemental, all non-heme`;
  return (
    <LiveRegion announcement={title}>
      <Note title={title} text={elementalWorking(tablets)} />
    </LiveRegion>
  );
}
