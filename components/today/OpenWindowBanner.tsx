import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { Countdown } from '@/components/window/Countdown';
import { useIsCramped } from '@/hooks/use-text-room';
import { listNames } from '@/src/absorption/iron-source';
import { MODIFIER_LABELS } from '@/src/absorption/modifiers';
import { mg, traceCaption } from '@/src/numbers/decimal';
import { countedTaps } from '@/src/windows/timing';
import type { Intake } from '@/src/windows/window';

export function OpenWindowBanner({
  intake,
  absorbedMg,
}: {
  intake: Intake;
  absorbedMg: number;
}): ReactElement {
  const isCramped = useIsCramped();
  const trace = traceCaption(absorbedMg);
  const tapLabels = new Set(countedTaps(intake).map((type) => MODIFIER_LABELS[type]));
  return (
    <Touchable
      onPress={() => router.navigate(`/window/${intake.window.id}`)}
      className={`gap-4 rounded-card bg-neutral p-4 ${isCramped ? 'items-start' : 'flex-row items-center'}`}
    >
      <Countdown window={intake.window} size={80} color="on-neutral" />
      <View className={isCramped ? 'w-full' : 'flex-1'}>
        <Text variant="eyebrow" color="on-neutral">
          Window open
        </Text>
        <Text variant="figure" color="on-neutral">
          {mg(absorbedMg)}{' '}
          <Text variant="aside" color="on-neutral">
            {trace ? `estimate, ${trace}` : 'estimate'}
          </Text>
        </Text>
        <Text variant="caption" color="on-neutral">
          {[listNames(intake.items), ...tapLabels].join(', ')}
        </Text>
      </View>
      {!isCramped && <Icon glyph={ChevronRight} color="on-neutral" />}
    </Touchable>
  );
}
