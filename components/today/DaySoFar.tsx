import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Blank } from '@/components/ui/Blank';
import { Card, ListCard } from '@/components/ui/Card';
import { Figure } from '@/components/ui/Figure';
import { Section } from '@/components/ui/Section';
import { Heading, Text } from '@/components/ui/Text';
import { ClosedWindowRow } from '@/components/window/ClosedWindowRow';
import { useToday } from '@/hooks/use-clock';
import { useClosedOn, useCurrentIntake } from '@/hooks/use-windows';
import { estimate } from '@/src/absorption/estimate';
import { totalOf } from '@/src/absorption/iron-source';
import { fixed, mg, sumBy, traceCaption } from '@/src/numbers/decimal';
import { countedTaps } from '@/src/windows/timing';
import type { ClosedWindow } from '@/src/windows/window';

import { OpenWindowBanner } from './OpenWindowBanner';

/** The open window, today's total and today's closed windows. */
export function DaySoFar(): ReactElement {
  const open = useCurrentIntake();
  const closed = useClosedOn(useToday());
  if (!open && closed.length === 0) {
    return (
      <Card>
        <Blank
          icon={Sunrise}
          title="No iron logged today"
          text="Log a tablet or a meal, tap what you had with it, and see how much you may absorb."
        />
      </Card>
    );
  }

  const openMg = open ? estimate(open.items, countedTaps(open)).absorbedMg : 0;
  return (
    <>
      {open && <OpenWindowBanner intake={open} absorbedMg={openMg} />}
      <TotalCard closed={closed} openMg={openMg} />
      {closed.length > 0 && (
        <Section title="Closed today">
          <ListCard>
            {closed.map((window) => (
              <ClosedWindowRow key={window.id} window={window} />
            ))}
          </ListCard>
        </Section>
      )}
    </>
  );
}

function TotalCard({ closed, openMg }: { closed: ClosedWindow[]; openMg: number }): ReactElement {
  const absorbedMg = sumBy(closed, (window) => window.absorbedMg);
  const ironInMg = sumBy(closed, (window) => totalOf(window.ironIn));
  const captions = [
    traceCaption(absorbedMg),
    closed.length > 0 ? `of ${mg(ironInMg)} iron in` : 'no window closed yet',
    openMg > 0 && `+${mg(openMg)} still open`,
  ];
  return (
    <Card>
      <View>
        <Heading>Absorbed today · estimate</Heading>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Figure value={closed.length > 0 ? fixed(absorbedMg) : '0'} unit="mg" />
          <Text variant="caption" className="max-w-full text-right">
            {captions.filter(Boolean).join('\n')}
          </Text>
        </View>
      </View>
    </Card>
  );
}
