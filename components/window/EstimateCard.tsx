import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SplitBar, SplitLegend } from '@/components/charts/SplitBar';
import { Card } from '@/components/ui/Card';
import { Figure } from '@/components/ui/Figure';
import { LiveRegion } from '@/components/ui/LiveRegion';
import { Text } from '@/components/ui/Text';
import { useIsCramped } from '@/hooks/use-text-room';
import { effectiveShare, type Estimate } from '@/src/absorption/estimate';
import { totalOf } from '@/src/absorption/iron-source';
import { fixed, mg, percent, traceCaption } from '@/src/numbers/decimal';
import type { AbsorptionWindow } from '@/src/windows/window';

import { Countdown } from './Countdown';

export function EstimateCard({
  window,
  result,
}: {
  window: AbsorptionWindow;
  result: Estimate;
}): ReactElement {
  const { absorbedMg, absorbed, ironIn } = result;
  const isCramped = useIsCramped();
  const share = `${percent(effectiveShare(result), 1)} of ${mg(totalOf(ironIn))}`;
  return (
    <Card className="gap-2">
      <View className={isCramped ? 'gap-2' : 'flex-row items-center gap-4 pb-1'}>
        {window.state === 'open' && <Countdown window={window} size={88} />}
        <LiveRegion announcement={`Estimate ${mg(absorbedMg)} absorbed`} className="shrink">
          <Text variant="eyebrow">Absorbed · estimate</Text>
          <Figure value={fixed(absorbedMg)} unit="mg" />
          <Text variant="caption">{traceCaption(absorbedMg) ?? share}</Text>
        </LiveRegion>
      </View>
      <SplitBar split={absorbed} />
      <SplitLegend split={absorbed} />
    </Card>
  );
}
