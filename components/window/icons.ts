import Citrus from 'lucide-react-native/icons/citrus';
import Coffee from 'lucide-react-native/icons/coffee';
import Leaf from 'lucide-react-native/icons/leaf';
import Milk from 'lucide-react-native/icons/milk';
import Pill from 'lucide-react-native/icons/pill';
import Tablets from 'lucide-react-native/icons/tablets';
import Utensils from 'lucide-react-native/icons/utensils';

import type { Glyph, Tone } from '@/components/ui/Icon';
import type { IronSource } from '@/src/absorption/iron-source';
import type { ModifierType } from '@/src/absorption/modifiers';

export const SOURCE_ICONS: Record<IronSource['kind'], Glyph> = { supplement: Pill, food: Utensils };

export const MODIFIER_LOOKS: Record<ModifierType, { icon: Glyph; tone: Tone }> = {
  coffee: { icon: Coffee, tone: 'primary' },
  tea: { icon: Leaf, tone: 'primary' },
  milk_cheese: { icon: Milk, tone: 'primary' },
  calcium_pill: { icon: Tablets, tone: 'primary' },
  vitamin_c: { icon: Citrus, tone: 'raises' },
};
