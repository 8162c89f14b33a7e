import { openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';

import type { LinkOpener } from '@/services/device/LinkOpener';

export function createLinkOpener(): LinkOpener {
  return {
    async openWebPage(url) {
      if (new URL(url).protocol !== 'https:')
        throw new Error(`url must use HTTPS, received ${url}`);
      await openBrowserAsync(url);
    },
    async composeEmail(address) {
      await Linking.openURL(`mailto:${address}`);
    },
    openAppSettings: () => Linking.openSettings(),
  };
}
