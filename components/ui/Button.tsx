import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { surface: 'border-primary bg-primary', content: 'on-primary' },
  tinted: { surface: 'border-primary-tint bg-primary-tint', content: 'primary' },
  outlined: { surface: 'border-line bg-card', content: 'ink' },
  danger: { surface: 'border-danger bg-card', content: 'danger' },
  disabled: { surface: 'border-line bg-line', content: 'muted' },
} satisfies Record<string, { surface: string; content: ColorName }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: Exclude<keyof typeof VARIANTS, 'disabled'>;
  icon?: Glyph;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  /** Shares a row with other buttons. */
  grow?: boolean;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, onPress, variant = 'primary', icon, disabled = false, busy = false, grow } = props;
  const { surface, content } = VARIANTS[disabled ? 'disabled' : variant];
  const palette = usePalette();
  return (
    <Touchable
      grow={grow}
      onPress={onPress}
      disabled={disabled || busy}
      aria-busy={busy}
      className={`min-h-13 flex-row items-center justify-center gap-2 rounded-button border px-5 py-2 ${surface}`}
    >
      {busy && <ActivityIndicator aria-hidden color={palette[content]} />}
      {icon && !busy && <Icon glyph={icon} color={content} />}
      <Text variant="lead" color={content} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  label: string;
  icon: Glyph;
  onPress: () => void;
  color?: ColorName;
}

export function IconButton({
  label,
  icon,
  onPress,
  color = 'muted',
}: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} className="items-center justify-center">
      <Icon glyph={icon} color={color} size={22} />
    </Touchable>
  );
}
