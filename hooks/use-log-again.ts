import { router } from 'expo-router';
import { useMemo } from 'react';

import type { IronSource } from '@/src/absorption/iron-source';
import { logIron, reviseWindow } from '@/src/windows/actions';
import { removeEntry } from '@/src/windows/intake';
import { recentSources } from '@/src/windows/recent-sources';

import { useOncePerVisit } from './use-leaving';
import { useRecords, useStore } from './use-store';
import { showToast } from './use-toast';

export function useLogAgain(): { sources: IronSource[]; log: (source: IronSource) => void } {
  const store = useStore();
  const once = useOncePerVisit();
  const windows = useRecords('windows');
  const items = useRecords('items');
  const supplements = useRecords('supplements');

  function log(source: IronSource): void {
    const { id, windowId } = logIron(store, source, Date.now());
    showToast(`Logged ${source.name}`, () =>
      reviseWindow(store, windowId, Date.now(), (intake) => removeEntry(intake, id)),
    );
    router.navigate(`/window/${windowId}`);
  }

  return {
    sources: useMemo(
      () => recentSources({ windows, items, supplements }),
      [windows, items, supplements],
    ),
    log: (source) => once(() => log(source)),
  };
}
