import type { ReactElement } from 'react';

import { NameAndWarning } from '@/components/supplements/SupplementFields';
import { TabletFields } from '@/components/supplements/TabletFields';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Figure } from '@/components/ui/Figure';
import { LiveRegion } from '@/components/ui/LiveRegion';
import { Screen } from '@/components/ui/Screen';
import { Heading, Text } from '@/components/ui/Text';
import { goBack } from '@/hooks/navigation';
import { useSupplementEditor } from '@/hooks/use-supplements';
import { showToast } from '@/hooks/use-toast';
import { fixed } from '@/src/numbers/decimal';
import { elementalMgOf, elementalWorking } from '@/src/supplements/supplement';

export default function CalculatorScreen(): ReactElement {
  const editor = useSupplementEditor();
  const { tablets } = editor;
  const elemental = tablets && fixed(elementalMgOf(tablets));
  const save = (): void =>
    editor.save(({ name }) => {
      showToast(`Saved ${name}. It’s ready under Log iron.`);
      goBack();
    });

  return (
    <Screen title="Calculator" dock={<Button grow label="Save as supplement" onPress={save} />}>
      <Card>
        <LiveRegion announcement={elemental && `${elemental} mg elemental`}>
          <Heading>The iron in your tablets</Heading>
          <Figure value={elemental ?? '–'} unit="mg elemental" />
          <Text variant="caption">
            {tablets ? elementalWorking(tablets) : 'Only part of an iron salt’s weight is iron.'}
          </Text>
        </LiveRegion>
      </Card>
      <TabletFields editor={editor} />
      <NameAndWarning editor={editor} />
    </Screen>
  );
}
