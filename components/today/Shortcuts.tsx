import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Calculator from 'lucide-react-native/icons/calculator';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Droplet from 'lucide-react-native/icons/droplet';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Salad from 'lucide-react-native/icons/salad';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Tile, TileGrid } from '@/components/ui/Tile';

const SHORTCUTS = [
  { label: 'History', icon: ChartColumn, href: '/history' },
  { label: 'Calculator', icon: Calculator, href: '/calculator' },
  { label: 'Foods', icon: Salad, href: '/foods' },
  { label: 'Labs', icon: FlaskConical, href: '/labs' },
  { label: 'Donations', icon: Droplet, href: '/donations' },
  { label: 'How we calculate', icon: BookOpen, href: '/method' },
];

export function Shortcuts(): ReactElement {
  return (
    <View className="pt-1">
      <TileGrid>
        {SHORTCUTS.map(({ href, ...tile }) => (
          <Tile key={href} {...tile} onPress={() => router.navigate(href)} />
        ))}
      </TileGrid>
    </View>
  );
}
