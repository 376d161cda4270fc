import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';

import { Note } from '@/components/ui/Note';

export function BloodCenterNote(): ReactElement {
  return (
    <Note
      icon={Info}
      title="Your blood center decides when you are eligible to donate. This app never does."
    />
  );
}
