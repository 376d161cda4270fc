import { Directory, File, Paths } from 'expo-file-system';
import { isAvailableAsync, shareAsync } from 'expo-sharing';

import type { Sharing } from '@/src/services';

// The receiving app may read a file after the sheet closes, so it stays until "Delete all".
const exportsFolder = (): Directory => new Directory(Paths.cache, 'exports');

export const sharing: Sharing = {
  async shareCsv(fileName, text) {
    if (!(await isAvailableAsync())) return 'unavailable';
    const file = new File(exportsFolder(), fileName);
    file.create({ overwrite: true, intermediates: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
    return 'opened';
  },
  async removeFiles() {
    const folder = exportsFolder();
    if (folder.exists) folder.delete();
  },
};
