import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';

import { goBack } from '@/hooks/navigation';

import { NotFound } from './NotFound';

interface Props<T> {
  /** Must keep its identity between renders while it is unchanged. */
  record: T | undefined;
  /** What to call it if it is missing. */
  what: string;
  children: (record: T) => ReactElement;
}

/**
 * Guards a screen that shows one record. A link to a missing record gets a calm page. If the record
 * is deleted while the screen is on the stack, the screen leaves by itself.
 */
export function WithRecord<T>({ record, what, children }: Props<T>): ReactElement {
  // Kept so that the screen doesn't flash "not found" as it slides away.
  const [lastSeen, setLastSeen] = useState(record);
  if (record && record !== lastSeen) setLastSeen(record);

  const wasDeleted = !record && lastSeen !== undefined;
  useFocusEffect(
    useCallback(() => {
      if (wasDeleted) goBack();
    }, [wasDeleted]),
  );

  const shown = record ?? lastSeen;
  return shown ? children(shown) : <NotFound what={what} />;
}
