import ExternalLink from 'lucide-react-native/icons/external-link';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { LiveRegion } from '@/components/ui/LiveRegion';
import { Note } from '@/components/ui/Note';
import { Heading, Text } from '@/components/ui/Text';
import { useServices } from '@/hooks/use-services';
import { useTask } from '@/hooks/use-task';
import { sourceUrl, type Food } from '@/src/foods/food';

const OFFLINE = 'Available when online';

export function SourceCard({ food }: { food: Food }): ReactElement {
  const { links } = useServices();
  const [running, run] = useTask<'open'>();
  const [didOpen, setDidOpen] = useState<boolean>();
  const open = (): void => run('open', () => links.open(sourceUrl(food)).then(setDidOpen));
  return (
    <Card>
      <Heading>USDA FoodData Central</Heading>
      <Text variant="caption">{food.usdaDescription}</Text>
      <Text selectable variant="strong" className="-mt-2">{`Record ID ${food.fdcId}`}</Text>
      {didOpen === false && (
        <LiveRegion announcement={OFFLINE}>
          <Note icon={WifiOff} title={OFFLINE} />
        </LiveRegion>
      )}
      <Button
        variant="outlined"
        label="Check source"
        icon={ExternalLink}
        busy={running !== undefined}
        onPress={open}
      />
    </Card>
  );
}
