import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Blank } from '@/components/ui/Blank';
import { CardSlice } from '@/components/ui/Card';
import { ScreenList } from '@/components/ui/Screen';
import { FOODS, type Food } from '@/src/foods/food';

interface Props {
  foods: readonly Food[];
  renderRow: (food: Food) => ReactElement;
  /** The search field and whatever else sits above the results. */
  children: ReactNode;
}

export function FoodResults({ foods, renderRow, children }: Props): ReactElement {
  return (
    <ScreenList
      data={foods}
      // Keyed by place, so that a keystroke changes the rows' text and doesn't rebuild them.
      keyExtractor={(_food, index) => String(index)}
      windowSize={3}
      renderItem={({ item, index }) => (
        <CardSlice first={index === 0} last={index === foods.length - 1}>
          {renderRow(item)}
        </CardSlice>
      )}
      ListHeaderComponent={<View className="gap-3 pb-3">{children}</View>}
      ListEmptyComponent={
        <Blank
          icon={SearchX}
          title="No food matches"
          text={`Ochre knows ${FOODS.length} foods. Try fewer words, or a similar food.`}
        />
      }
    />
  );
}
