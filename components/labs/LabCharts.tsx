import type { ReactElement } from 'react';

import { LineChart } from '@/components/charts/LineChart';
import { LockedNote } from '@/components/LockedNote';
import { Card } from '@/components/ui/Card';
import { Heading, Text } from '@/components/ui/Text';
import { useOldestShownDay } from '@/hooks/use-tier';
import {
  ANALYTE_LABELS,
  describeResult,
  type Analyte,
  type LabResult,
} from '@/src/labs/lab-result';
import { seriesByUnit, type Series } from '@/src/labs/series';
import { sumBy } from '@/src/numbers/decimal';
import { countOf } from '@/src/text/phrases';
import { formatDay } from '@/src/time/format';

export function LabCharts({
  analyte,
  results,
}: {
  analyte: Analyte;
  results: readonly LabResult[];
}): ReactElement {
  const oldestShownDay = useOldestShownDay();
  const label = ANALYTE_LABELS[analyte];
  const own = results.filter((result) => result.analyte === analyte);
  const shown = own.filter(({ takenOn }) => !oldestShownDay || takenOn >= oldestShownDay);
  const allSeries = seriesByUnit(shown);
  const unplotted = shown.length - sumBy(allSeries, ({ points }) => points.length);
  return (
    <>
      {allSeries.map((series) => (
        <SeriesCard key={series.unit} label={label} series={series} />
      ))}
      {own.length === 0 && (
        <Text variant="caption">{`No ${label.toLowerCase()} results to chart yet.`}</Text>
      )}
      {unplotted > 0 && (
        <Text variant="caption">{`Only plain numbers are plotted, so ${countOf(unplotted, 'result is', 'results are')} in the list alone.`}</Text>
      )}
      {own.length > shown.length && (
        <LockedNote
          count={own.length - shown.length}
          noun="result"
          stillFree="The list always has every result."
        />
      )}
    </>
  );
}

function SeriesCard({
  label,
  series: { unit, points },
}: {
  label: string;
  series: Series;
}): ReactElement {
  const latest = points
    .slice(-3)
    .map(({ day, result }) => `${describeResult(result)} on ${formatDay(day)}`);
  return (
    <Card>
      <Heading className="-mb-2.5">{label}</Heading>
      <Text variant="caption">{`${unit}, as entered`}</Text>
      <LineChart
        marked
        points={points}
        summary={`${label} chart of ${countOf(points.length, 'result')}, ending with ${latest.join(', then ')}.`}
      />
    </Card>
  );
}
