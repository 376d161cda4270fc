import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';

import { LineChart } from '@/components/charts/LineChart';
import { DeleteRecordButton } from '@/components/DeleteRecordButton';
import { BloodCenterNote } from '@/components/donations/BloodCenterNote';
import { PROGRESS_CAPTION, ProgressCard } from '@/components/donations/ProgressCard';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { Heading, Text } from '@/components/ui/Text';
import { WithRecord } from '@/components/WithRecord';
import { useToday } from '@/hooks/use-clock';
import { useDonationProgress } from '@/hooks/use-donations';
import { useRouteParam } from '@/hooks/use-route-param';
import { replacedCurve, type Progress } from '@/src/donations/progress';
import { mg } from '@/src/numbers/decimal';
import { formatDay } from '@/src/time/format';

export default function DonationRoute(): ReactElement {
  const id = useRouteParam('id');
  return (
    <WithRecord
      what="donation"
      record={useDonationProgress().find(({ donation }) => donation.id === id)}
    >
      {(progress) => <DonationScreen progress={progress} />}
    </WithRecord>
  );
}

function DonationScreen({ progress }: { progress: Progress }): ReactElement {
  const { donation, nextDate, replacedMg } = progress;
  const curve = replacedCurve(progress, useToday());
  return (
    <Screen
      title="Donation"
      headerAction={
        <DeleteRecordButton
          collection="donations"
          id={donation.id}
          what="donation"
          consequence="Your windows stay as they are."
        />
      }
      dock={
        <Button
          grow
          variant="tinted"
          label="Edit"
          icon={Pencil}
          onPress={() => router.navigate(`/donations/edit?id=${donation.id}`)}
        />
      }
    >
      <ProgressCard progress={progress}>
        <Text variant="caption">{PROGRESS_CAPTION}</Text>
      </ProgressCard>
      <Card>
        <Heading>Since the donation · estimate</Heading>
        <LineChart
          marked={false}
          points={curve}
          summary={`Running total of estimated iron absorbed since ${formatDay(donation.date)}, ending at ${mg(replacedMg)}.`}
        />
        {nextDate ? (
          <Text variant="caption">{`Counted until your next donation, on ${formatDay(nextDate)}.`}</Text>
        ) : null}
      </Card>
      <BloodCenterNote />
      {donation.note ? (
        <Card>
          <Heading>Note</Heading>
          <Text>{donation.note}</Text>
        </Card>
      ) : null}
    </Screen>
  );
}
