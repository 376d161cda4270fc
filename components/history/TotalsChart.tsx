import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement, type ReactNode } from 'react';

import { BarChart } from '@/components/charts/BarChart';
import { Card } from '@/components/ui/Card';
import { Figure } from '@/components/ui/Figure';
import { Segments } from '@/components/ui/Segments';
import { Heading } from '@/components/ui/Text';
import { useToday } from '@/hooks/use-clock';
import { useIsPaid } from '@/hooks/use-tier';
import {
  dailyAverage,
  monthlyAverages,
  totalsBetween,
  type DayTotals,
} from '@/src/history/day-totals';
import { fixed, mg } from '@/src/numbers/decimal';
import { shiftDay, type Day } from '@/src/time/day';
import { formatDay, formatRecentDay } from '@/src/time/format';

const YEAR = 365;

interface Props {
  totals: DayTotals;
  firstDay: Day;
}

/** `lockedNote` stands in for a range that the tier doesn't cover. */
export function TotalsChart({
  lockedNote,
  ...history
}: Props & { lockedNote: ReactNode }): ReactElement {
  const isPaid = useIsPaid();
  const [dayCount, setDayCount] = useState(14);
  const ranges = [
    { value: 14, label: '14 days' },
    { value: 30, label: '30 days' },
    { value: YEAR, label: 'Year', ...(!isPaid && { icon: Lock, purpose: 'locked' }) },
  ];
  return (
    <Card>
      <Segments label="Range" options={ranges} value={dayCount} onChange={setDayCount} />
      {dayCount === YEAR && !isPaid ? (
        lockedNote
      ) : (
        <Range key={dayCount} dayCount={dayCount} {...history} />
      )}
    </Card>
  );
}

function Range({ totals, firstDay, dayCount }: Props & { dayCount: number }): ReactElement {
  const today = useToday();
  const [selectedDay, setSelectedDay] = useState<Day>();
  const days = totalsBetween(totals, shiftDay(today, 1 - dayCount), today);
  const average = dailyAverage(days, firstDay);
  const highest = Math.max(...days.map(({ value }) => value));

  // A year of daily bars would be too thin to tap.
  const byMonth = dayCount === YEAR;
  const bars = byMonth ? monthlyAverages(days, firstDay) : days;
  const labelOf = (day: Day): string =>
    byMonth ? formatDay(day, 'monthYear') : formatRecentDay(day, today);
  const selected = bars.find(({ day }) => day === selectedDay);
  const shownMg = selected?.value ?? average;

  return (
    <>
      <Heading className="-mb-3">{`${selected ? labelOf(selected.day) : 'Daily average'} · estimate`}</Heading>
      <Figure
        size="figure"
        value={shownMg > 0 ? fixed(shownMg) : '0'}
        unit={selected && byMonth ? 'mg a day' : 'mg'}
      />
      <BarChart
        points={bars}
        summary={`Estimated iron absorbed over the last ${dayCount} days: ${mg(average)} a day on average, and ${mg(highest)} at most.`}
        labelOf={labelOf}
        selectedDay={selectedDay}
        onSelect={setSelectedDay}
      />
    </>
  );
}
