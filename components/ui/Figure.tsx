import type { ReactElement } from 'react';

import type { ColorName } from '@/constants/theme';

import { Text } from './Text';

interface Props {
  value: string;
  unit: string;
  size?: 'hero' | 'figure';
  color?: ColorName;
}

/** A heavy numeral with its unit. It is one text, so it is read out as one. */
export function Figure({ value, unit, size = 'hero', color }: Props): ReactElement {
  return (
    <Text variant={size} color={color} maxFontSizeMultiplier={1.5}>
      {value}
      <Text variant="unit" color={color}>{` ${unit}`}</Text>
    </Text>
  );
}
