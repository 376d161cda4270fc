import { percent } from '@/src/numbers/decimal';

import { estimate } from './estimate';
import type { IronSource } from './iron-source';
import type { ModifierType } from './modifiers';

export interface NextTap {
  hasEffect: boolean;
  /** The change to this window's estimate ("−56%"), or why there would be none. */
  text: string;
}

const WHY_NO_CHANGE: Record<ModifierType, string> = {
  coffee: 'no more effect',
  tea: 'no more effect',
  milk_cheese: 'calcium at floor',
  calcium_pill: 'calcium at floor',
  vitamin_c: 'already counted',
};

/** What one more tap of `type` would do. */
export function previewNextTap(
  sources: readonly IronSource[],
  taps: readonly ModifierType[],
  type: ModifierType,
): NextTap {
  const before = estimate(sources, taps).absorbedMg;
  const after = estimate(sources, [...taps, type]).absorbedMg;
  if (after === before) return { hasEffect: false, text: WHY_NO_CHANGE[type] };

  const size = percent(Math.abs(after / before - 1));
  return { hasEffect: true, text: size === '0%' ? '<1%' : `${after > before ? '+' : '−'}${size}` };
}
