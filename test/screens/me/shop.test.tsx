import { fireEventAsync, screen } from '@testing-library/react-native';

import { TestApp } from '../../support/TestApp';
import { openTab, pressButton } from '../../support/userActions';

const PRODUCT = {
  id: 'scale',
  title: 'Smart Scale',
  priceText: '£17.99',
  imageUrl: 'https://shop.example.com/scale.png',
  shopUrl: 'https://shop.example.com/scale',
};

let app: TestApp;

beforeEach(async () => {
  app = new TestApp();
  app.addProfile();
  app.api.setProducts([PRODUCT]);
  await app.launchSignedIn();
  await openTab('Me');
});

function findProduct() {
  return screen.findByRole('link', { name: 'Smart Scale, £17.99' });
}

it('opens the shopUrl of a product', async () => {
  await pressButton('Shop');

  await fireEventAsync.press(await findProduct());

  expect(app.services.linkOpener.openWebPage).toHaveBeenCalledWith(PRODUCT.shopUrl);
});

it('reports a page that cannot be opened', async () => {
  app.services.linkOpener.openWebPage.mockRejectedValue(new Error('No browser is installed'));
  await pressButton('Shop');

  await fireEventAsync.press(await findProduct());

  expect(await screen.findByText('That page couldn’t be opened.')).toBeOnTheScreen();
});

it('shows skeletons until the catalogue arrives', async () => {
  const pausedRequest = app.api.pauseNextRequest('GET /products');

  await pressButton('Shop');

  expect(await screen.findByLabelText('Loading products')).toBeOnTheScreen();
  const resumeRequest = await pausedRequest;
  resumeRequest();
  expect(await findProduct()).toBeOnTheScreen();
});

it('explains an empty catalogue', async () => {
  app.api.setProducts([]);

  await pressButton('Shop');

  expect(await screen.findByText('Nothing in the shop yet')).toBeOnTheScreen();
});

it('loads the catalogue on Try again after a server error', async () => {
  app.api.failNextRequest('GET /products');
  await pressButton('Shop');

  await pressButton('Try again');

  expect(await findProduct()).toBeOnTheScreen();
});

it('loads the catalogue when the connection returns', async () => {
  await app.setOffline(true);
  await pressButton('Shop');
  await screen.findByText('Offline');

  await app.setOffline(false);

  expect(await findProduct()).toBeOnTheScreen();
});
