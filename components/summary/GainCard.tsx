import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Heading, Text } from '@/components/ui/Text';

interface Props {
  line: string;
  /** The smaller card for a window that can still change. */
  soFar?: boolean;
}

export function GainCard({ line, soFar = false }: Props): ReactElement {
  return (
    <View className={`gap-1 rounded-card bg-gain-tint px-4 ${soFar ? 'py-3' : 'py-4'}`}>
      <View className="flex-row items-center gap-2">
        <Icon glyph={TrendingUp} color="gain" size={18} />
        <Heading color="gain" className="flex-1">
          {soFar ? 'Biggest gain so far' : 'Biggest gain'}
        </Heading>
      </View>
      <Text variant={soFar ? 'label' : 'lead'} color="gain">
        {line}
      </Text>
    </View>
  );
}
