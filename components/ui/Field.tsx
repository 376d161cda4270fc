import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { LiveRegion } from './LiveRegion';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A control with its label above, and its error and hint below. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View className="gap-2 pt-1">
      <Text variant="eyebrow">{label}</Text>
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}

export function FieldError({ message }: { message: string }): ReactElement {
  return (
    <LiveRegion role="alert" announcement={message} className="flex-row items-center gap-1.5">
      <Icon glyph={CircleAlert} color="danger" size={16} />
      <Text variant="label" color="danger" className="flex-1">
        {message}
      </Text>
    </LiveRegion>
  );
}
