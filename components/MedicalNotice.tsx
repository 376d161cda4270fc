import Droplet from 'lucide-react-native/icons/droplet';
import Scale from 'lucide-react-native/icons/scale';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement } from 'react';

import { ListCard } from './ui/Card';
import { Row } from './ui/Row';

const STATEMENTS = [
  {
    icon: Stethoscope,
    title: 'This is not medical advice',
    detail:
      'Ochre does not diagnose, suggest doses or interpret lab results. Any target comes from your doctor.',
  },
  {
    icon: Scale,
    title: 'Every figure is an estimate',
    detail:
      'It comes from published research and public food data. Your body may absorb more or less.',
  },
  {
    icon: Droplet,
    title: 'Your blood center decides',
    detail: 'Ochre never says when you can donate.',
  },
];

export function MedicalNotice(): ReactElement {
  return (
    <ListCard>
      {STATEMENTS.map((statement) => (
        <Row key={statement.title} tone="neutral" {...statement} />
      ))}
    </ListCard>
  );
}
