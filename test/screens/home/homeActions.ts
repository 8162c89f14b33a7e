import { screen } from '@testing-library/react-native';

import type { TestApp } from '../../support/TestApp';

/** Launches `app` with a paired scale. Resolves when Home has loaded. */
export async function launchHome(app: TestApp) {
  app.addScale();
  await app.launchSignedIn();
  await screen.findByText(/^(Body composition$|Step on the scale to take)/);
}

export function emitLiveWeight(app: TestApp, weightKg: number) {
  return app.emitFrame({ weightKg, stable: false, impedanceOhm: null });
}

export async function emitWeighIn(
  app: TestApp,
  weightKg: number,
  impedanceOhm: number | null = 512,
) {
  await emitLiveWeight(app, weightKg / 2);
  await emitLiveWeight(app, weightKg);
  await app.emitFrame({ weightKg, stable: true, impedanceOhm });
}

export async function syncMeasurements(app: TestApp) {
  await app.syncNow();
  return app.serverAccount.listRows('measurement');
}
