import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

/** A small table of names and their values. */
export function Facts({ facts }: { facts: Record<string, string> }): ReactElement {
  return (
    <View className="gap-2">
      {Object.entries(facts).map(([name, value]) => (
        <View accessible key={name} className="flex-row flex-wrap justify-between gap-x-3">
          <Text className="max-w-full">{name}</Text>
          <Text variant="strong" className="max-w-full">
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}
