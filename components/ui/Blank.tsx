import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type Glyph } from './Icon';
import { Heading, Text } from './Text';

interface Props {
  icon: Glyph;
  title: string;
  text: string;
  /** The next step, unless the dock already offers it. */
  children?: ReactNode;
}

/** Stands where there is nothing to show yet. */
export function Blank({ icon, title, text, children }: Props): ReactElement {
  return (
    <View className="grow items-center justify-center gap-2 px-2 py-5">
      <View className="mb-1 h-16 w-16 items-center justify-center rounded-full bg-primary-tint">
        <Icon glyph={icon} color="primary" size={28} />
      </View>
      <Heading variant="title" className="max-w-full text-center">
        {title}
      </Heading>
      <Text color="muted" className="max-w-full text-center">
        {text}
      </Text>
      {children ? <View className="max-w-full gap-3 pt-3">{children}</View> : null}
    </View>
  );
}
