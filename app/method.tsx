import type { ReactElement } from 'react';

import { MedicalNotice } from '@/components/MedicalNotice';
import { Formula, WorkedExample } from '@/components/method/Formula';
import { Topics } from '@/components/method/Topics';
import { Card } from '@/components/ui/Card';
import { Facts } from '@/components/ui/Facts';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Heading } from '@/components/ui/Text';
import { MODEL } from '@/src/absorption/model';
import { CONSTANTS_TABLES, groupAssumptions } from '@/src/method/constants-tables';
import { LIMITS, RULES, SOURCES } from '@/src/method/explanations';

export default function MethodScreen(): ReactElement {
  return (
    <Screen title="How we calculate">
      <Formula />
      <WorkedExample />
      <Topics title="Limits" topics={LIMITS} />
      <Section title={`Constants of model ${MODEL.version}`}>
        {Object.entries(CONSTANTS_TABLES).map(([title, facts]) => (
          <Card key={title}>
            <Heading aria-level={3} variant="lead" color="primary">
              {title}
            </Heading>
            <Facts facts={facts} />
          </Card>
        ))}
      </Section>
      <Topics title="What counts" topics={RULES} />
      <Topics
        title="Food groups"
        intro="Phytate and polyphenols are plant compounds that hold on to iron. We approximate them, and the heme share, by food group. They are assumptions, not measurements."
        topics={groupAssumptions()}
      />
      <Topics
        title="Sources"
        intro="The study figures on this page come from the papers’ abstracts."
        topics={SOURCES}
      />
      <Section title="Medical notice">
        <MedicalNotice />
      </Section>
    </Screen>
  );
}
