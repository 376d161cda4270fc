import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './Button';
import { Text } from './Text';

interface Props {
  title: string;
  onBack?: () => void;
  action?: ReactNode;
}

export function Header({ title, onBack, action }: Props): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View role="banner" className="border-b border-line bg-header" style={{ paddingTop: top }}>
      <View className="min-h-14 w-full max-w-column flex-row items-center self-center px-1">
        {onBack && (
          <IconButton label="Back" icon={ChevronLeft} color="on-header" onPress={onBack} />
        )}
        <Text
          role="heading"
          variant="title"
          color="on-header"
          maxFontSizeMultiplier={1.5}
          className={`flex-1 py-2 ${onBack ? '' : 'pl-3'}`}
        >
          {title}
        </Text>
        {action}
      </View>
    </View>
  );
}
