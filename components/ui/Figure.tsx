import type { ReactElement } from 'react';

import { Text } from './Text';

interface Props {
  value: string;
  unit: string;
  size?: 'hero' | 'figure';
}

/** A heavy numeral with its unit. It is one text, so it is read out as one. */
export function Figure({ value, unit, size = 'hero' }: Props): ReactElement {
  return (
    <Text variant={size} maxFontSizeMultiplier={1.5}>
      {value}
      <Text variant="unit">{` ${unit}`}</Text>
    </Text>
  );
}
