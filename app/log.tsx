import { useState, type ReactElement } from 'react';

import { ChosenFood } from '@/components/log/ChosenFood';
import { DestinationFields } from '@/components/log/DestinationFields';
import { FoodSearch } from '@/components/log/FoodSearch';
import { SupplementPicker } from '@/components/log/SupplementPicker';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { useDestination } from '@/hooks/use-destination';
import { useFoodChoice } from '@/hooks/use-food-choice';
import { useDiscardGuard } from '@/hooks/use-leaving';
import { useRouteParam } from '@/hooks/use-route-param';
import { useSupplementChoice } from '@/hooks/use-supplement-choice';
import type { IronSource } from '@/src/absorption/iron-source';

const KINDS = [
  { value: 'supplement', label: 'Supplement' },
  { value: 'food', label: 'Food' },
] as const;

/** A link may give the `kind` to open on, a `source` to preselect, and a closed `window` to add to. */
export default function LogIronScreen(): ReactElement {
  const sourceId = useRouteParam('source');
  const [kind, setKind] = useState<IronSource['kind']>(
    useRouteParam('kind') === 'food' ? 'food' : 'supplement',
  );
  const choices = { supplement: useSupplementChoice(sourceId), food: useFoodChoice(sourceId) };
  const destination = useDestination(useRouteParam('window'));
  useDiscardGuard({
    isDirty: choices.supplement.newForm.isDirty || choices.food.portion.isDirty,
    wasSubmitted: destination.hasLogged,
  });

  const segments = (
    <Segments label="Kind of iron" options={KINDS} value={kind} onChange={setKind} />
  );
  if (kind === 'food' && !choices.food.food) {
    return (
      <Screen title="Log iron" scrolls={false}>
        <FoodSearch header={segments} onChoose={choices.food.choose} />
      </Screen>
    );
  }
  return (
    <Screen
      title="Log iron"
      dock={<Button grow label="Confirm" onPress={() => choices[kind].take(destination.log)} />}
    >
      {segments}
      {kind === 'food' ? (
        <ChosenFood choice={choices.food} alongside={destination.joins?.items ?? []} />
      ) : (
        <SupplementPicker choice={choices.supplement} />
      )}
      <DestinationFields destination={destination} />
    </Screen>
  );
}
