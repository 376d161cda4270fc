import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { PurchaseCard } from '@/components/settings/PurchaseCard';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Facts } from '@/components/ui/Facts';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { goHome } from '@/hooks/navigation';
import { askToConfirm } from '@/hooks/use-question';
import { useStore } from '@/hooks/use-store';
import { showToast } from '@/hooks/use-toast';
import { MODEL } from '@/src/absorption/model';

export default function SettingsScreen(): ReactElement {
  const store = useStore();
  const askToDeleteAll = (): void =>
    askToConfirm({
      title: 'Delete all your data?',
      text: 'Every window, supplement, lab result and donation is erased from this phone. There is no other copy, so this can’t be undone.',
      confirmLabel: 'Delete everything',
      onConfirm() {
        store.eraseAll();
        // This also replaces any toast whose Undo could bring something back.
        showToast('All data deleted');
        goHome();
      },
    });

  return (
    <Screen title="Settings">
      <Section title="Purchases">
        <PurchaseCard />
      </Section>
      <Section title="About">
        <Card>
          <Facts facts={{ 'Model version': MODEL.version, 'Food data': 'USDA SR Legacy' }} />
        </Card>
      </Section>
      <Section title="Your data">
        <Card>
          <Text color="muted">
            Everything stays on this phone, and is not backed up. To keep a copy of your windows,
            export them from History.
          </Text>
          <Button variant="danger" label="Delete all" icon={Trash} onPress={askToDeleteAll} />
        </Card>
      </Section>
    </Screen>
  );
}
