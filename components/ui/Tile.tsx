import { Children, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useIsCramped, useTextRoom } from '@/hooks/use-text-room';

import { Icon, type Glyph, type Tone } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ROOM_FOR_THREE = 360;

/** Three tiles across, or fewer where the screen is narrow or the text large. */
export function TileGrid({ children }: { children: ReactNode }): ReactElement {
  const narrowWidth = useIsCramped() ? 'w-full' : 'w-1/2';
  const width = useTextRoom() >= ROOM_FOR_THREE ? 'w-[33.33%]' : narrowWidth;
  return (
    <View className="-m-1 flex-row flex-wrap">
      {Children.map(children, (tile) => (
        <View className={`p-1 ${width}`}>{tile}</View>
      ))}
    </View>
  );
}

interface TileProps extends ComponentProps<typeof Touchable> {
  label: string;
  icon: Glyph;
  tone?: Tone;
  highlighted?: boolean;
  children?: ReactNode;
}

export function Tile(props: TileProps): ReactElement {
  const { label, icon, tone = 'neutral', highlighted = false, children, ...touchable } = props;
  const surface = highlighted ? `border-${tone} bg-${tone}-tint` : 'border-line bg-card';
  return (
    <Touchable
      grow
      className={`min-h-22 items-center justify-center gap-0.5 rounded-card border px-0.5 py-2 ${surface}`}
      {...touchable}
    >
      <Icon glyph={icon} color={tone} size={22} />
      <Text variant="label" className="px-1.5 pt-0.5 text-center">
        {label}
      </Text>
      {children}
    </Touchable>
  );
}
