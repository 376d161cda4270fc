import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Section } from '@/components/ui/Section';
import { useLogAgain } from '@/hooks/use-log-again';
import { describeAmount } from '@/src/absorption/iron-source';
import { sourceKey } from '@/src/windows/recent-sources';

export function LogAgain(): ReactElement | null {
  const { sources, log } = useLogAgain();
  if (sources.length === 0) return null;
  return (
    <Section title="Log again">
      <View className="flex-row flex-wrap gap-2">
        {sources.map((source) => (
          <Chip
            key={sourceKey(source)}
            label={`${source.name} ${describeAmount(source)}`}
            purpose="log again"
            onPress={() => log(source)}
          />
        ))}
      </View>
    </Section>
  );
}
