import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { SplitBar, SplitLegend } from '@/components/charts/SplitBar';
import { SourceCard } from '@/components/foods/SourceCard';
import { NotFound } from '@/components/NotFound';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Facts } from '@/components/ui/Facts';
import { Figure } from '@/components/ui/Figure';
import { Screen } from '@/components/ui/Screen';
import { Heading, Text } from '@/components/ui/Text';
import { useRouteParam } from '@/hooks/use-route-param';
import { servingOf } from '@/src/absorption/iron-source';
import { MODEL } from '@/src/absorption/model';
import { findFood, FOOD_GROUP_LABELS } from '@/src/foods/food';
import { percent } from '@/src/numbers/decimal';

export default function FoodScreen(): ReactElement {
  const food = findFood(useRouteParam('id'));
  if (!food) return <NotFound what="food" />;
  const split = servingOf(food, 100);
  return (
    <Screen
      title={food.name}
      dock={
        <Button
          grow
          label="Log this food"
          icon={Plus}
          onPress={() => router.navigate(`/log?kind=food&source=${food.id}`)}
        />
      }
    >
      <Card>
        <Heading className="-mb-2">{`${FOOD_GROUP_LABELS[food.group]} · per 100 grams`}</Heading>
        <Figure size="figure" value={String(food.ironMgPer100g)} unit="mg iron" />
        <Facts
          facts={{
            'Vitamin C': `${food.vitCMgPer100g} mg`,
            Calcium: `${food.calciumMgPer100g} mg`,
          }}
        />
      </Card>
      <SourceCard food={food} />
      <Card>
        <Heading>Our assumptions</Heading>
        <SplitBar split={split} />
        <SplitLegend split={split} />
        <Facts
          facts={{
            'Heme share': percent(food.hemeFraction),
            'Phytate class': `${food.phytateClass}, ×${MODEL.classFactor[food.phytateClass]}`,
            'Polyphenol class': `${food.polyphenolClass}, ×${MODEL.classFactor[food.polyphenolClass]}`,
          }}
        />
        <Text variant="caption">
          These three are approximated by food group. They are not USDA measurements.
        </Text>
      </Card>
    </Screen>
  );
}
