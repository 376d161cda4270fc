import type { ReactElement } from 'react';

import { ListCard } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';

interface Props {
  title: string;
  intro?: string;
  topics: { title: string; detail: string }[];
}

export function Topics({ title, intro, topics }: Props): ReactElement {
  return (
    <Section title={title}>
      {intro ? <Text>{intro}</Text> : null}
      <ListCard>
        {topics.map((topic) => (
          <Row key={topic.title} {...topic} />
        ))}
      </ListCard>
    </Section>
  );
}
