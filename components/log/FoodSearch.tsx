import { memo, useState, type ReactElement, type ReactNode } from 'react';

import { FoodResults } from '@/components/foods/FoodResults';
import { Row } from '@/components/ui/Row';
import { SearchField } from '@/components/ui/TextField';
import { describeFood, type Food } from '@/src/foods/food';
import { searchFoods } from '@/src/foods/search';

export function FoodSearch({
  header,
  onChoose,
}: {
  header: ReactNode;
  onChoose: (food: Food) => void;
}): ReactElement {
  const [query, setQuery] = useState('');
  return (
    <FoodResults
      foods={searchFoods(query)}
      renderRow={(food) => <FoodRow food={food} onChoose={onChoose} />}
    >
      {header}
      <SearchField label="Search foods" value={query} onChange={setQuery} />
    </FoodResults>
  );
}

const FoodRow = memo(function FoodRow(props: {
  food: Food;
  onChoose: (food: Food) => void;
}): ReactElement {
  const { food, onChoose } = props;
  return <Row title={food.name} detail={describeFood(food)} onPress={() => onChoose(food)} />;
});
