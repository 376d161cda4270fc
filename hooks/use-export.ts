import { historyCsv } from '@/src/history/csv';
import { localDay } from '@/src/time/day';

import { useServices } from './use-services';
import { useStore } from './use-store';
import { useTask } from './use-task';
import { showToast } from './use-toast';

export function useExport(): { isExporting: boolean; exportCsv: () => void } {
  const store = useStore();
  const { sharing } = useServices();
  const [running, run] = useTask<'export'>();

  async function share(): Promise<void> {
    try {
      const csv = historyCsv(store.getState().data.windows);
      const outcome = await sharing.shareCsv(`ochre-${localDay(Date.now())}.csv`, csv);
      if (outcome === 'unavailable') showToast('Sharing isn’t available on this device.');
    } catch {
      showToast('The export didn’t finish. Check that your phone has free space, then try again.');
    }
  }
  return { isExporting: running !== undefined, exportCsv: () => run('export', share) };
}
