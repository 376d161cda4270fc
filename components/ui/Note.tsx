import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useIsCramped } from '@/hooks/use-text-room';

import { Icon, type Glyph, type Tone } from './Icon';
import { Text } from './Text';

interface Props {
  title?: string;
  text?: string;
  icon?: Glyph;
  tone?: Tone;
  /** Actions under the text. */
  children?: ReactNode;
}

/** A tinted aside. */
export function Note({ title, text, icon, tone = 'neutral', children }: Props): ReactElement {
  const isCramped = useIsCramped();
  return (
    <View className={`flex-row gap-3 rounded-card px-4 py-3 bg-${tone}-tint`}>
      {icon && !isCramped && <Icon glyph={icon} color={tone} />}
      <View className="flex-1 justify-center gap-0.5">
        {title ? (
          <Text variant="strong" color={tone}>
            {title}
          </Text>
        ) : null}
        {text ? (
          <Text variant="caption" color={tone}>
            {text}
          </Text>
        ) : null}
        {children ? <View className="flex-row flex-wrap gap-2 pt-2">{children}</View> : null}
      </View>
    </View>
  );
}
