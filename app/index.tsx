import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';

import { DaySoFar } from '@/components/today/DaySoFar';
import { LogAgain } from '@/components/today/LogAgain';
import { Shortcuts } from '@/components/today/Shortcuts';
import { Button, IconButton } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';

export default function TodayScreen(): ReactElement {
  return (
    <Screen
      isRoot
      title="Ochre"
      headerAction={
        <IconButton
          label="Settings"
          icon={Settings}
          color="on-header"
          onPress={() => router.navigate('/settings')}
        />
      }
      dock={<Button grow label="Log iron" icon={Plus} onPress={() => router.navigate('/log')} />}
    >
      <DaySoFar />
      <LogAgain />
      <Shortcuts />
    </Screen>
  );
}
