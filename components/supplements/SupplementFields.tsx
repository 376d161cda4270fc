import type { ReactElement } from 'react';

import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import type { SupplementEditor } from '@/hooks/use-supplements';
import { IRON_FORM_LABELS } from '@/src/supplements/supplement';

import { ElementalPreview } from './ElementalPreview';
import { TabletFields } from './TabletFields';

interface Props {
  editor: SupplementEditor;
}

export function SupplementFields({ editor }: Props): ReactElement {
  return (
    <>
      <TabletFields editor={editor} />
      {editor.tablets && <ElementalPreview tablets={editor.tablets} />}
      <NameAndWarning editor={editor} />
    </>
  );
}

/** What saving tablets as a supplement adds to them. */
export function NameAndWarning({ editor }: Props): ReactElement {
  return (
    <>
      <TextField
        label="Name (optional)"
        placeholder={IRON_FORM_LABELS[editor.values.form]}
        {...editor.field('name')}
      />
      <Text variant="label">Keep iron away from children: an overdose can be fatal.</Text>
    </>
  );
}
