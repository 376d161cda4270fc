import type { ReactElement } from 'react';

import { Breakdown } from '@/components/summary/Breakdown';
import { Card } from '@/components/ui/Card';
import { Note } from '@/components/ui/Note';
import { Section } from '@/components/ui/Section';
import { Heading, Text } from '@/components/ui/Text';
import { biggestGainLine } from '@/src/absorption/biggest-gain';
import { estimate } from '@/src/absorption/estimate';
import { doseOf } from '@/src/absorption/iron-source';
import { MODEL } from '@/src/absorption/model';
import { mg, percent } from '@/src/numbers/decimal';
import { elementalWorking } from '@/src/supplements/supplement';
import { toSupplement } from '@/src/supplements/supplement-form';

export function Formula(): ReactElement {
  return (
    <Card>
      <Heading variant="title">You absorb only part of the iron you swallow</Heading>
      <Text>
        Heme iron comes from meat and fish. Non-heme iron is all the rest, tablets included, and
        depends far more on what you have with it. We estimate each, then add them.
      </Text>
      <Note
        tone="primary"
        title={`Heme iron × ${percent(MODEL.baseRate.heme)} × the calcium factor`}
      />
      <Note
        tone="gain"
        title={`Non-heme iron × ${percent(MODEL.baseRate.nonHeme)} × every factor`}
      />
      <Text>
        This simplifies two published algorithms and uses public USDA food data. The simplification
        has not itself been validated.
      </Text>
    </Card>
  );
}

export function WorkedExample(): ReactElement {
  const dose = doseOf(
    toSupplement({ name: '', form: 'ferrous_sulfate', tabletMg: 325, tabletCount: 1 }, 0),
  );
  return (
    <Section title="Worked example">
      <Text>{`A ferrous sulfate tablet holds ${elementalWorking(dose)} = ${mg(dose.nonHemeMg)} of non-heme iron. With one tea:`}</Text>
      <Breakdown result={estimate([dose], ['tea'])} />
      <Text variant="caption">{biggestGainLine([dose], ['tea'])}</Text>
    </Section>
  );
}
