import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { useServices } from '@/hooks/use-services';
import { FREE_DAYS } from '@/src/billing/tier';
import { countOf } from '@/src/text/phrases';

import { Chip } from './ui/Chip';
import { Note } from './ui/Note';

interface Props {
  count: number;
  noun: string;
  /** Where the older entries can still be found for free. */
  stillFree: string;
}

/** Stands where the free tier stops. */
export function LockedNote({ count, noun, stillFree }: Props): ReactElement {
  const { billing } = useServices();
  const kept = `${countOf(count, `older ${noun} is`, `older ${noun}s are`)} kept`;
  return (
    <Note
      icon={Lock}
      title={count > 0 ? kept : `No older ${noun}s yet`}
      text={`The free version shows the last ${FREE_DAYS} days here. ${stillFree}`}
    >
      {billing && <Chip label="Unlock in Settings" onPress={() => router.navigate('/settings')} />}
    </Note>
  );
}
