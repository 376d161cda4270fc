import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/constants/theme';
import { totalOf, type IronSplit } from '@/src/absorption/iron-source';
import { mgOrTrace } from '@/src/numbers/decimal';

const FORMS: { key: keyof IronSplit; label: string; color: ColorName }[] = [
  { key: 'hemeMg', label: 'Heme', color: 'heme' },
  { key: 'nonHemeMg', label: 'Non-heme', color: 'non-heme' },
];

interface Props {
  split: IronSplit;
  /** The amount that fills the bar. */
  fullMg?: number;
}

/** Heme and non-heme iron side by side. `SplitLegend` says the same in words. */
export function SplitBar({ split, fullMg = totalOf(split) }: Props): ReactElement {
  return (
    <View aria-hidden className="h-2.5 flex-row gap-0.5 overflow-hidden rounded-full bg-line">
      {FORMS.filter(({ key }) => split[key] > 0).map(({ key, color }) => (
        <View
          key={key}
          className={`min-w-1 shrink bg-${color}`}
          style={{ width: `${(split[key] / fullMg) * 100}%` }}
        />
      ))}
    </View>
  );
}

export function SplitLegend({ split }: Pick<Props, 'split'>): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-x-4">
      {FORMS.map(({ key, label, color }) => (
        <View key={key} className="max-w-full flex-row items-center gap-1.5">
          <View className={`h-2.5 w-2.5 rounded-full bg-${color}`} />
          <Text
            variant="caption"
            className="shrink"
          >{`${label} ${split[key] > 0 ? mgOrTrace(split[key]) : 'none'}`}</Text>
        </View>
      ))}
    </View>
  );
}
