import { File } from 'expo-file-system';
import { getNetworkStateAsync } from 'expo-network';
import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { openBrowserAsync } from 'expo-web-browser';

import { links } from '@/services/links';
import { sharing } from '@/services/sharing';

// expo-file-system runs for real, over the in-memory disk that it ships for Jest.
jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ isAvailableAsync: jest.fn(), shareAsync: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

describe('sharing', () => {
  const sharedFile = () => new File(jest.mocked(shareAsync).mock.lastCall[0]);

  beforeEach(async () => {
    jest.mocked(isAvailableAsync).mockResolvedValue(true);
    jest.mocked(shareAsync).mockReset();
    await sharing.removeFiles();
  });

  test('hands the share sheet a CSV file, which replaces an earlier one of that name', async () => {
    await sharing.shareCsv('ochre.csv', 'an earlier, longer export');
    expect(await sharing.shareCsv('ochre.csv', 'µg/L')).toBe('opened');
    expect(await sharedFile().text()).toBe('µg/L');
    expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/^file:.*\/ochre\.csv$/), {
      mimeType: 'text/csv',
      UTI: 'public.comma-separated-values-text',
    });
  });

  test('removes the files that it wrote', async () => {
    await sharing.shareCsv('ochre.csv', 'a,b');
    expect(sharedFile().exists).toBe(true);
    await sharing.removeFiles();
    expect(sharedFile().exists).toBe(false);
  });

  test('says when the phone has no share sheet', async () => {
    jest.mocked(isAvailableAsync).mockResolvedValue(false);
    expect(await sharing.shareCsv('ochre.csv', 'a,b')).toBe('unavailable');
    expect(shareAsync).not.toHaveBeenCalled();
  });

  test('rejects when the share sheet fails', async () => {
    jest.mocked(shareAsync).mockRejectedValue(new Error('Busy'));
    await expect(sharing.shareCsv('ochre.csv', 'a,b')).rejects.toThrow('Busy');
  });
});

describe('a link', () => {
  const url = 'https://example.org/';

  beforeEach(() => {
    jest.mocked(getNetworkStateAsync).mockResolvedValue({ isInternetReachable: true });
    jest.mocked(openBrowserAsync).mockReset();
  });

  test('opens in the in-app browser', async () => {
    expect(await links.open(url)).toBe(true);
    expect(openBrowserAsync).toHaveBeenCalledWith(url);
  });

  test('stays closed while the phone is offline', async () => {
    jest.mocked(getNetworkStateAsync).mockResolvedValue({ isInternetReachable: false });
    expect(await links.open(url)).toBe(false);
    expect(openBrowserAsync).not.toHaveBeenCalled();
  });

  test('reports a phone with no browser', async () => {
    jest.mocked(openBrowserAsync).mockRejectedValue(new Error('No matching activity'));
    expect(await links.open(url)).toBe(false);
  });
});
