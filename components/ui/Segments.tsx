import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsCramped } from '@/hooks/use-text-room';

import type { ChoiceProps } from './Chip';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Switches between two or three views. */
export function Segments<T>({ label, options, value, onChange }: ChoiceProps<T>): ReactElement {
  const isCramped = useIsCramped();
  return (
    <View
      role="tablist"
      aria-label={label}
      className={`rounded-button bg-line p-1 ${isCramped ? '' : 'flex-row'}`}
    >
      {options.map((option) => {
        const selected = option.value === value;
        const color = selected ? 'primary' : 'ink';
        return (
          <View key={option.label} className={isCramped ? '' : 'flex-1'}>
            <Touchable
              role="tab"
              aria-selected={selected}
              aria-label={option.purpose && `${option.label}, ${option.purpose}`}
              onPress={() => onChange(option.value)}
              className={`flex-row items-center justify-center gap-1.5 rounded-control px-1 ${selected ? 'bg-card' : 'bg-line'}`}
            >
              {option.icon && <Icon glyph={option.icon} color={color} size={14} />}
              <Text variant="strong" color={color} className="shrink">
                {option.label}
              </Text>
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}
