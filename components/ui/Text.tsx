import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import type { ColorName } from '@/constants/theme';

const VARIANTS = {
  hero: 'font-heavy text-hero',
  figure: 'font-heavy text-figure',
  title: 'font-strong text-title',
  lead: 'font-strong text-lead',
  strong: 'font-strong text-body',
  body: 'font-body text-body',
  label: 'font-strong text-caption',
  caption: 'font-body text-caption',
  small: 'font-strong text-small',
  eyebrow: 'font-strong text-small uppercase tracking-[0.8px]',
  // For spans inside larger text.
  unit: 'font-strong text-unit web:leading-none',
  aside: 'font-body text-aside web:leading-none',
};

const MUTED_VARIANTS = ['caption', 'eyebrow', 'unit', 'aside'];

interface Props extends TextProps {
  variant?: keyof typeof VARIANTS;
  color?: ColorName;
}

export function Text({ variant = 'body', color, className = '', ...props }: Props): ReactElement {
  const tone = color ?? (MUTED_VARIANTS.includes(variant) ? 'muted' : 'ink');
  return <NativeText className={`${VARIANTS[variant]} text-${tone} ${className}`} {...props} />;
}

/** A heading below the screen's title. */
export function Heading(props: Props): ReactElement {
  return <Text role="heading" aria-level={2} variant="eyebrow" {...props} />;
}
