import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: Glyph;
  /** Makes the chip a radio button. */
  checked?: boolean;
  /** What a screen reader adds after the label. */
  purpose?: string;
}

export function Chip({ label, onPress, icon, checked, purpose }: ChipProps): ReactElement {
  const surface = checked ? 'border-primary bg-primary' : 'border-line bg-card';
  return (
    <Touchable
      role={checked === undefined ? 'button' : 'radio'}
      aria-checked={checked}
      aria-label={purpose && `${label}, ${purpose}`}
      onPress={onPress}
      className={`flex-row items-center justify-center gap-1.5 rounded-chip border px-3.5 py-1.5 ${surface}`}
    >
      {icon && <Icon glyph={icon} color={checked ? 'on-primary' : 'primary'} size={16} />}
      <Text variant="label" color={checked ? 'on-primary' : 'ink'} className="shrink">
        {label}
      </Text>
    </Touchable>
  );
}

export interface ChoiceProps<T> {
  label: string;
  options: readonly { value: T; label: string; icon?: Glyph; purpose?: string }[];
  value: T | undefined;
  onChange: (value: T) => void;
}

/** One choice among a few, as chips that wrap. */
export function ChipGroup<T>({ label, options, value, onChange }: ChoiceProps<T>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {options.map(({ value: own, ...chip }) => (
        <Chip key={chip.label} {...chip} checked={own === value} onPress={() => onChange(own)} />
      ))}
    </View>
  );
}
