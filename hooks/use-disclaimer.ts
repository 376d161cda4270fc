import { MODEL } from '@/src/absorption/model';

import { useRecords, useStore } from './use-store';

/** The disclaimer is accepted once for each version of the model. */
export function useDisclaimer(): { isAccepted: boolean; isRepeat: boolean; accept: () => void } {
  const store = useStore();
  const [meta] = useRecords('meta');
  const { version } = MODEL;
  return {
    isAccepted: meta?.disclaimerAcceptedVersion === version,
    isRepeat: meta !== undefined && meta.disclaimerAcceptedVersion !== version,
    accept: () =>
      store.commit({
        collection: 'meta',
        put: [{ id: 'meta', disclaimerAcceptedVersion: version, modelVersion: version }],
      }),
  };
}
