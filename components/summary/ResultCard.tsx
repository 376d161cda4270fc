import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Figure } from '@/components/ui/Figure';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/use-clock';
import { effectiveShare } from '@/src/absorption/estimate';
import { totalOf } from '@/src/absorption/iron-source';
import { fixed, mg, percent, traceCaption } from '@/src/numbers/decimal';
import { dayOf } from '@/src/time/day';
import { formatRecentDay, formatTime } from '@/src/time/format';
import type { ClosedWindow } from '@/src/windows/window';

export function ResultCard({ window }: { window: ClosedWindow }): ReactElement {
  const { startAt, closedAt, absorbedMg, ironIn } = window;
  const day = formatRecentDay(dayOf(startAt), useToday());
  const trace = traceCaption(absorbedMg);
  return (
    <Card>
      <View className="items-center">
        <Text variant="eyebrow" className="text-center">
          Absorbed · estimate
        </Text>
        <Figure value={fixed(absorbedMg)} unit="mg" />
        {trace ? <Text variant="caption">{trace}</Text> : null}
        <Text variant="caption" className="text-center">
          {`${day} · ${formatTime(startAt)} to ${formatTime(closedAt)}`}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-y-3 border-t border-line pt-3">
        <Stat value={mg(totalOf(ironIn))} label="elemental iron in" />
        <Stat value={percent(effectiveShare(window), 1)} label="effective" />
      </View>
    </Card>
  );
}

function Stat({ value, label }: { value: string; label: string }): ReactElement {
  return (
    <View accessible className="min-w-[50%] grow items-center">
      <Text variant="title">{value}</Text>
      <Text variant="caption">{label}</Text>
    </View>
  );
}
