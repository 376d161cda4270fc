import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MedicalNotice } from '@/components/MedicalNotice';
import { Button } from '@/components/ui/Button';
import { Note } from '@/components/ui/Note';
import { Screen } from '@/components/ui/Screen';
import { Heading, Text } from '@/components/ui/Text';
import { useDisclaimer } from '@/hooks/use-disclaimer';

export default function DisclaimerScreen(): ReactElement {
  const { isRepeat, accept } = useDisclaimer();
  return (
    <Screen isRoot title="Ochre" dock={<Button grow label="I understand" onPress={accept} />}>
      <View className="gap-2 py-3">
        <Heading variant="figure" maxFontSizeMultiplier={1.5}>
          Before you start
        </Heading>
        <Text color="muted">
          Ochre estimates how much iron you may absorb from a tablet or a meal, and which one change
          would have helped most.
        </Text>
      </View>
      {isRepeat && (
        <Note
          tone="gain"
          icon={Info}
          title="The calculation has been updated"
          text="Windows that you closed earlier keep their figures."
        />
      )}
      <MedicalNotice />
      <Note
        tone="raises"
        icon={ShieldCheck}
        title="Your records stay on this phone"
        text="There is no account, and nothing is sent anywhere."
      />
    </Screen>
  );
}
