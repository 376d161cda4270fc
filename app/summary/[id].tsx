import { Redirect, router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { Breakdown } from '@/components/summary/Breakdown';
import { GainCard } from '@/components/summary/GainCard';
import { ResultCard } from '@/components/summary/ResultCard';
import { Button, IconButton } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { SOURCE_ICONS } from '@/components/window/icons';
import { WithRecord } from '@/components/WithRecord';
import { goBack } from '@/hooks/navigation';
import { useRouteParam } from '@/hooks/use-route-param';
import { useDeleteWindow, useIntake } from '@/hooks/use-windows';
import { applyFactors } from '@/src/absorption/estimate';
import type { AbsorptionWindow } from '@/src/windows/window';

export default function SummaryRoute(): ReactElement {
  return (
    <WithRecord what="window" record={useIntake(useRouteParam('id'))}>
      {({ window }) => <SummaryScreen window={window} />}
    </WithRecord>
  );
}

function SummaryScreen({ window }: { window: AbsorptionWindow }): ReactElement {
  const askToDelete = useDeleteWindow(window.id);
  if (window.state === 'open') return <Redirect href={`/window/${window.id}`} />;

  return (
    <Screen
      title="Summary"
      headerAction={
        <IconButton
          label="Delete window"
          icon={Trash}
          color="on-header"
          onPress={() => askToDelete('It leaves your history and your donation totals for good.')}
        />
      }
      dock={
        <>
          <Button
            grow
            variant="tinted"
            label="Edit"
            icon={Pencil}
            onPress={() => router.navigate(`/window/${window.id}`)}
          />
          <Button grow label="Done" onPress={goBack} />
        </>
      }
    >
      <ResultCard window={window} />
      <GainCard line={window.bestChange} />
      <Section title="How the estimate adds up">
        <Breakdown result={applyFactors(window.ironIn, window.factors)} />
      </Section>
      <Text variant="caption">
        Amounts on labels and from your doctor usually mean iron swallowed. This estimate is no
        reason to change a dose.
      </Text>
      <Section title="Iron logged">
        <ListCard>
          {window.contents.map(({ kind, name, amount }, index) => (
            <Row
              key={index}
              icon={SOURCE_ICONS[kind]}
              tone="neutral"
              title={name}
              detail={amount}
            />
          ))}
        </ListCard>
      </Section>
    </Screen>
  );
}
