import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';

import { EditSupplementSheet } from '@/components/supplements/EditSupplementSheet';
import { ElementalPreview } from '@/components/supplements/ElementalPreview';
import { SupplementFields } from '@/components/supplements/SupplementFields';
import { TabletCountField } from '@/components/supplements/TabletFields';
import { Button, IconButton } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import type { SupplementChoice } from '@/hooks/use-supplement-choice';
import { mg, plain } from '@/src/numbers/decimal';
import type { Supplement } from '@/src/supplements/supplement';

export function SupplementPicker({ choice }: { choice: SupplementChoice }): ReactElement {
  const { saved, dose, newForm, choose, saveNew } = choice;
  const [editing, setEditing] = useState<Supplement>();
  return (
    <>
      {saved.length > 0 && (
        <ListCard role="radiogroup" aria-label="Supplement">
          {saved.map((supplement) => (
            <Row
              key={supplement.id}
              title={supplement.name}
              detail={`${plain(supplement.tabletMg)} mg · ${mg(supplement.elementalMg)} elemental`}
              checked={supplement.id === dose?.supplementId}
              onPress={() => choose(supplement.id)}
              actions={
                <IconButton
                  label={`Edit ${supplement.name}`}
                  icon={Pencil}
                  onPress={() => setEditing(supplement)}
                />
              }
            />
          ))}
          <Row title="New supplement" checked={!dose} onPress={() => choose(undefined)} />
        </ListCard>
      )}
      {dose ? (
        <>
          <TabletCountField
            value={dose.tabletCount}
            onChange={(count) => choose(dose.supplementId, count)}
          />
          <ElementalPreview tablets={dose} />
        </>
      ) : (
        <>
          <SupplementFields editor={newForm} />
          <Button variant="outlined" label="Save without logging" onPress={() => saveNew()} />
        </>
      )}
      {editing && (
        <EditSupplementSheet supplement={editing} onClose={() => setEditing(undefined)} />
      )}
    </>
  );
}
