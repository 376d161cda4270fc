import { router } from 'expo-router';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { LabCharts } from '@/components/labs/LabCharts';
import { Blank } from '@/components/ui/Blank';
import { Button } from '@/components/ui/Button';
import { CardSlice } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Screen, ScreenList } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { Heading } from '@/components/ui/Text';
import { useRecords } from '@/hooks/use-store';
import {
  ANALYTE_LABELS,
  ANALYTE_OPTIONS,
  describeResult,
  oldestFirst,
  type Analyte,
} from '@/src/labs/lab-result';
import { formatDay } from '@/src/time/format';

export default function LabsScreen(): ReactElement {
  const results = oldestFirst(useRecords('labs')).reverse();
  const [chosen, setChosen] = useState<Analyte>();
  const hasOnlyHemoglobin =
    results.length > 0 && results.every((result) => result.analyte === 'hemoglobin');
  const analyte = chosen ?? (hasOnlyHemoglobin ? 'hemoglobin' : 'ferritin');
  return (
    <Screen
      title="Labs"
      scrolls={results.length === 0}
      dock={
        <Button
          grow
          label="Add result"
          icon={Plus}
          onPress={() => router.navigate(`/labs/new?analyte=${analyte}`)}
        />
      }
    >
      {results.length === 0 ? (
        <Blank
          icon={FlaskConical}
          title="No results yet."
          text="Keep your ferritin and hemoglobin results here, exactly as they are on your report."
        />
      ) : (
        <ScreenList
          data={results}
          initialNumToRender={6}
          ListHeaderComponent={
            <View className="gap-3 pb-2">
              <Segments
                label="Chart"
                options={ANALYTE_OPTIONS}
                value={analyte}
                onChange={setChosen}
              />
              <LabCharts analyte={analyte} results={results} />
              <Heading className="pt-1">All results</Heading>
            </View>
          }
          renderItem={({ item, index }) => (
            <CardSlice first={index === 0} last={index === results.length - 1}>
              <Row
                icon={FlaskConical}
                tone="neutral"
                title={ANALYTE_LABELS[item.analyte]}
                detail={[formatDay(item.takenOn), item.note].filter(Boolean).join(' · ')}
                value={describeResult(item)}
                onPress={() => router.navigate(`/labs/${item.id}`)}
              />
            </CardSlice>
          )}
        />
      )}
    </Screen>
  );
}
