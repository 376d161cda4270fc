import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useDeleteSupplement, useSupplementEditor } from '@/hooks/use-supplements';
import type { Supplement } from '@/src/supplements/supplement';

import { SupplementFields } from './SupplementFields';

export function EditSupplementSheet({
  supplement,
  onClose,
}: {
  supplement: Supplement;
  onClose: () => void;
}): ReactElement {
  const editor = useSupplementEditor(supplement);
  const deleteSupplement = useDeleteSupplement(supplement);
  return (
    <Sheet
      title="Edit supplement"
      confirmLabel="Save"
      onConfirm={() => editor.save(onClose)}
      onCancel={onClose}
    >
      <Text variant="caption">What you have already logged stays as it is.</Text>
      <SupplementFields editor={editor} />
      <Button
        variant="danger"
        icon={Trash}
        label="Delete supplement"
        onPress={() => {
          onClose();
          deleteSupplement();
        }}
      />
    </Sheet>
  );
}
