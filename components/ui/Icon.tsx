import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

export type Glyph = LucideIcon;

/** The colours that have a tint to sit on. */
export type Tone = 'primary' | 'neutral' | 'gain' | 'raises';

interface IconProps {
  glyph: Glyph;
  color: ColorName;
  size?: number;
}

/** Icons only decorate: the text or label beside one carries its meaning. */
export function Icon({ glyph: Drawing, color, size = 20 }: IconProps): ReactElement {
  return (
    <View aria-hidden>
      <Drawing color={usePalette()[color]} size={size} />
    </View>
  );
}

export function IconBadge({ glyph, tone }: { glyph: Glyph; tone: Tone }): ReactElement {
  return (
    <View className={`h-10 w-10 items-center justify-center rounded-control bg-${tone}-tint`}>
      <Icon glyph={glyph} color={tone} />
    </View>
  );
}
