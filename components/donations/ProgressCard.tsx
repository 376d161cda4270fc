import Droplet from 'lucide-react-native/icons/droplet';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Figure } from '@/components/ui/Figure';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { DONATION_LABELS } from '@/src/donations/donation';
import type { Progress } from '@/src/donations/progress';
import { fixed, plain } from '@/src/numbers/decimal';
import { formatDay } from '@/src/time/format';

export const PROGRESS_CAPTION =
  'An estimate from your closed windows. It does not subtract daily iron losses or measure your stores.';

export function ProgressCard({
  progress,
  children,
}: {
  progress: Progress;
  children?: ReactNode;
}): ReactElement {
  const { donation, replacedMg } = progress;
  const share = Math.min(replacedMg / donation.estLossMg, 1);
  return (
    <Card>
      <View className="-mb-1 -mt-3">
        <Row
          icon={Droplet}
          title={DONATION_LABELS[donation.type]}
          detail={formatDay(donation.date)}
        />
        <Text variant="eyebrow">Replaced so far / estimated loss</Text>
        <Figure
          size="figure"
          value={fixed(replacedMg)}
          unit={`/ ${plain(donation.estLossMg)} mg`}
        />
      </View>
      {/* It stops at full and keeps its colour: a full bar is no verdict. */}
      <View className="h-2.5 overflow-hidden rounded-full bg-line">
        <View className="h-full bg-neutral" style={{ width: `${share * 100}%` }} />
      </View>
      {children}
    </Card>
  );
}
