import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { useStore, useStoreState } from '@/hooks/use-store';
import { storageNotice } from '@/src/store/notice';

import { Chip } from './Chip';
import { LiveRegion } from './LiveRegion';
import { Note } from './Note';

/** Says what went wrong with storage. It sits below the content, so that no button moves. */
export function StorageNotice(): ReactElement | null {
  const store = useStore();
  const notice = useStoreState(storageNotice);
  if (!notice) return null;
  return (
    <ScrollView
      className="max-h-[40%] grow-0"
      contentContainerClassName="w-full max-w-column self-center px-4 py-2"
    >
      <LiveRegion announcement={notice.title}>
        <Note icon={Info} title={notice.title} text={notice.text}>
          {notice.action && (
            <Chip
              label={notice.action === 'retry' ? 'Try again' : 'OK'}
              onPress={notice.action === 'retry' ? store.flush : store.dismissDamage}
            />
          )}
        </Note>
      </LiveRegion>
    </ScrollView>
  );
}
