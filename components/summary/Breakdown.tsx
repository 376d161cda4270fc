import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SplitBar, SplitLegend } from '@/components/charts/SplitBar';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useIsCramped } from '@/hooks/use-text-room';
import { describeFactor, FACTOR_LABELS } from '@/src/absorption/describe';
import type { Estimate, Step } from '@/src/absorption/estimate';
import { totalOf } from '@/src/absorption/iron-source';
import { mgOrTrace } from '@/src/numbers/decimal';
import { listOf } from '@/src/text/phrases';

/** An estimate step by step, from the base rates to the result. */
export function Breakdown({ result }: { result: Estimate }): ReactElement {
  const fullMg = Math.max(...result.steps.map(totalOf));
  return (
    <Card>
      {result.steps.map((step) => (
        <StepBar key={step.factor.kind} step={step} fullMg={fullMg} />
      ))}
      <SplitLegend split={result.absorbed} />
    </Card>
  );
}

function StepBar({ step, fullMg }: { step: Step; fullMg: number }): ReactElement {
  const label = FACTOR_LABELS[step.factor.kind];
  const causes = listOf(step.factor.causes);
  return (
    <View accessible className="gap-1.5 pb-1">
      <View className={useIsCramped() ? '' : 'flex-row justify-between gap-3'}>
        <View className="shrink">
          <Text variant="strong">
            {label} <Text variant="aside">{describeFactor(step.factor)}</Text>
          </Text>
          {causes !== '' && causes !== label && <Text variant="caption">{`From ${causes}`}</Text>}
        </View>
        <Text variant="strong">{mgOrTrace(totalOf(step))}</Text>
      </View>
      <SplitBar split={step} fullMg={fullMg} />
    </View>
  );
}
