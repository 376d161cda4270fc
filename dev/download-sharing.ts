import type { Sharing } from '@/src/services';

/** A browser has no share sheet for files, so the preview downloads the export. */
export const downloadSharing: Sharing = {
  async shareCsv(fileName, text) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: 'text/csv' }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
    return 'opened';
  },
  // A download belongs to the browser, so the app has nothing to remove.
  async removeFiles() {},
};
