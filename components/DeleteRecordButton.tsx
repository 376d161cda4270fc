import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { askToConfirm } from '@/hooks/use-question';
import { useStore } from '@/hooks/use-store';

import { IconButton } from './ui/Button';

interface Props {
  collection: 'labs' | 'donations';
  id: string;
  what: string;
  consequence: string;
}

/** The header's delete button. It asks first. */
export function DeleteRecordButton({ collection, id, what, consequence }: Props): ReactElement {
  const store = useStore();
  const ask = (): void =>
    askToConfirm({
      title: `Delete this ${what}?`,
      text: consequence,
      confirmLabel: 'Delete',
      onConfirm: () => store.commit({ collection, remove: [id] }),
    });
  return <IconButton label={`Delete ${what}`} icon={Trash} color="on-header" onPress={ask} />;
}
