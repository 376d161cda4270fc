import { getNetworkStateAsync } from 'expo-network';
import { openBrowserAsync } from 'expo-web-browser';

import type { Links } from '@/src/services';

export const links: Links = {
  async open(url) {
    try {
      const { isInternetReachable } = await getNetworkStateAsync();
      if (!isInternetReachable) return false;
      await openBrowserAsync(url);
      return true;
    } catch {
      return false;
    }
  },
};
