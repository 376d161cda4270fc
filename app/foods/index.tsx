import { router } from 'expo-router';
import { memo, useState, type ReactElement } from 'react';

import { FoodResults } from '@/components/foods/FoodResults';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { Heading } from '@/components/ui/Text';
import { SearchField } from '@/components/ui/TextField';
import { FOOD_GROUP_LABELS, type Food } from '@/src/foods/food';
import { searchFoods } from '@/src/foods/search';
import { countOf } from '@/src/text/phrases';

const ORDERS = {
  // Ids are the names in lower case, and comparing them spares Hermes its slow collator.
  name: (a: Food, b: Food): number => (a.id < b.id ? -1 : 1),
  iron: (a: Food, b: Food): number => b.ironMgPer100g - a.ironMgPer100g,
};

const ORDER_OPTIONS = [
  { value: 'name', label: 'By name' },
  { value: 'iron', label: 'By iron' },
] as const;

export default function FoodListScreen(): ReactElement {
  const [query, setQuery] = useState('');
  const [order, setOrder] = useState<keyof typeof ORDERS>('name');
  const foods = [...searchFoods(query)].sort(ORDERS[order]);
  return (
    <Screen title="Foods" scrolls={false}>
      <FoodResults foods={foods} renderRow={(food) => <FoodRow food={food} />}>
        <SearchField label="Search foods" value={query} onChange={setQuery} />
        <Segments label="Sort" options={ORDER_OPTIONS} value={order} onChange={setOrder} />
        <Heading className="-mb-1 pt-1">{`${countOf(foods.length, 'food')} · per 100 grams`}</Heading>
      </FoodResults>
    </Screen>
  );
}

const FoodRow = memo(function FoodRow({ food }: { food: Food }): ReactElement {
  return (
    <Row
      title={food.name}
      detail={`${FOOD_GROUP_LABELS[food.group]}\nVitamin C ${food.vitCMgPer100g} mg · calcium ${food.calciumMgPer100g} mg`}
      value={`${food.ironMgPer100g} mg`}
      valueCaption="iron"
      onPress={() => router.navigate(`/foods/${food.id}`)}
    />
  );
});
