import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LockedNote } from '@/components/LockedNote';
import { CardSlice } from '@/components/ui/Card';
import { ScreenList } from '@/components/ui/Screen';
import { Heading, Text } from '@/components/ui/Text';
import { ClosedWindowRow } from '@/components/window/ClosedWindowRow';
import { useToday } from '@/hooks/use-clock';
import { useDayTotals } from '@/hooks/use-history';
import { mg } from '@/src/numbers/decimal';
import { dayOf, type Day } from '@/src/time/day';
import { formatRecentDay } from '@/src/time/format';
import type { ClosedWindow } from '@/src/windows/window';

import { TotalsChart } from './TotalsChart';

interface Props {
  shown: ClosedWindow[];
  lockedCount: number;
  firstDay: Day;
}

export function HistoryList({ shown, lockedCount, firstDay }: Props): ReactElement {
  const today = useToday();
  const totals = useDayTotals();
  const lockedNote = (
    <LockedNote count={lockedCount} noun="window" stillFree="The export always has every window." />
  );

  function renderWindow({ item, index }: { item: ClosedWindow; index: number }): ReactElement {
    const day = dayOf(item.startAt);
    const sharesDay = (step: number): boolean =>
      shown[index + step]?.startAt.startsWith(day) ?? false;
    return (
      <>
        {!sharesDay(-1) && (
          <View className="flex-row flex-wrap items-center justify-between gap-x-3 pb-2 pt-4">
            <Heading>{formatRecentDay(day, today)}</Heading>
            <Text
              variant="label"
              color="muted"
            >{`Total estimate ${mg(totals.get(day) ?? 0)}`}</Text>
          </View>
        )}
        <CardSlice first={!sharesDay(-1)} last={!sharesDay(1)}>
          <ClosedWindowRow window={item} />
        </CardSlice>
      </>
    );
  }

  return (
    <ScreenList
      data={shown}
      initialNumToRender={8}
      renderItem={renderWindow}
      ListHeaderComponent={
        <TotalsChart totals={totals} firstDay={firstDay} lockedNote={lockedNote} />
      }
      ListFooterComponent={lockedCount > 0 ? <View className="pt-4">{lockedNote}</View> : null}
    />
  );
}
