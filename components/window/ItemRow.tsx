import X from 'lucide-react-native/icons/x';
import { memo, useState, type ReactElement } from 'react';

import { IconButton } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Row';
import { describeIron } from '@/src/absorption/describe';
import { describeAmount, type IronSource } from '@/src/absorption/iron-source';
import { countOf } from '@/src/text/phrases';
import type { IronItem } from '@/src/windows/window';

import { GramsSheet, TabletCountSheet } from './AmountSheets';
import { SOURCE_ICONS } from './icons';

interface Props {
  item: IronItem;
  onChange: (item: IronItem) => void;
  onRemove: (item: IronItem) => void;
}

export const ItemRow = memo(function ItemRow({ item, onChange, onRemove }: Props): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  const sheet = {
    onClose: (): void => setIsEditing(false),
    onSave(source: IronSource): void {
      onChange({ ...source, id: item.id, windowId: item.windowId });
      setIsEditing(false);
    },
  };
  return (
    <>
      <Row
        icon={SOURCE_ICONS[item.kind]}
        tone="neutral"
        title={item.name}
        detail={describeIron(item)}
        actions={
          <>
            <Chip
              label={
                item.kind === 'food' ? describeAmount(item) : countOf(item.tabletCount, 'tablet')
              }
              purpose={`amount of ${item.name}`}
              onPress={() => setIsEditing(true)}
            />
            <IconButton label={`Remove ${item.name}`} icon={X} onPress={() => onRemove(item)} />
          </>
        }
      />
      {isEditing && item.kind === 'food' && <GramsSheet source={item} {...sheet} />}
      {isEditing && item.kind === 'supplement' && <TabletCountSheet source={item} {...sheet} />}
    </>
  );
});
