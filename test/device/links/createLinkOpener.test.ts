import { openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';

import { createLinkOpener } from '@/device/links/createLinkOpener';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

const linkOpener = createLinkOpener();

beforeEach(() => jest.clearAllMocks());

it('opens an HTTPS URL in the in-app browser', async () => {
  await linkOpener.openWebPage('https://shop.example.com/scale');

  expect(openBrowserAsync).toHaveBeenCalledWith('https://shop.example.com/scale');
});

it.each(['http://shop.example.com', 'tel:123', 'shop.example.com'])(
  'rejects the URL %s without opening it',
  async (url) => {
    await expect(linkOpener.openWebPage(url)).rejects.toThrow();

    expect(openBrowserAsync).not.toHaveBeenCalled();
  },
);

it('opens the mail app with the address', async () => {
  await linkOpener.composeEmail('support@example.com');

  expect(Linking.openURL).toHaveBeenCalledWith('mailto:support@example.com');
});

it('rejects when the phone has no mail app', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('Unable to open URL'));

  await expect(linkOpener.composeEmail('support@example.com')).rejects.toThrow(
    'Unable to open URL',
  );
});
