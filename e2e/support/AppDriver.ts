import { expect, type Page } from '@playwright/test';

import type { ScaleFrame } from '@/types/scale';

import { readSignInCode } from './TestAccount';

/** The steps that most browser tests share. */
export class AppDriver {
  constructor(private readonly page: Page) {}

  async launch() {
    await this.page.goto('/?panel=hidden', { timeout: 120_000 });
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Ignores the screens below the current one, which stay in the document. */
  getText(text: string | RegExp) {
    return this.page
      .getByText(text, { exact: true })
      .and(this.page.locator(':not([aria-hidden="true"] *)'))
      .filter({ visible: true });
  }

  async requestCode(email: string) {
    await this.page.getByLabel('Email', { exact: true }).fill(email);
    await this.getButton('Email me a code').click();
    await expect(this.page.getByLabel('Sign-in code')).toBeVisible();
  }

  async submitSignIn(email: string) {
    await this.requestCode(email);
    await this.page.getByLabel('Sign-in code').fill(await readSignInCode(email));
  }

  /** Launches the app, signs in to an account that has a profile, and waits for Home. */
  async launchSignedIn({ email }: { email: string }) {
    await this.launch();
    await this.submitSignIn(email);
    await expect(this.page.getByRole('tab', { name: 'Home' })).toBeVisible();
  }

  /** Keeps the birth date wheels at their initial date. */
  async fillProfileForm({ name = 'Daniel', sex = 'Male', heightCm = 175 } = {}) {
    await this.page.getByLabel('Name', { exact: true }).fill(name);
    await this.page.getByRole('radio', { name: sex, exact: true }).click();
    await this.getButton(/^Birth date/).click();
    await this.getButton('Done').click();
    await expect(this.getButton('Done')).toBeHidden();
    await this.page.getByLabel('Height (cm)').fill(String(heightCm));
  }

  async openTab(name: string) {
    await this.page.getByRole('tab', { name, exact: true }).click();
  }

  /** The app subscribes shortly after Home appears, and does not receive earlier frames. */
  async waitForFrameListener() {
    await expect
      .poll(() => this.page.evaluate(() => devControls.scaleLink.hasFrameListener()))
      .toBe(true);
  }

  /** Sends a frame without a load, and waits until Home shows the connection. */
  async wakeScale() {
    await this.emitFrame({ weightKg: 0, stable: false, impedanceOhm: null });
    await expect(this.getButton('Scale: Connected')).toBeVisible();
  }

  /** Resolves after the last frame of the weigh-in. */
  async stepOn(
    options: { weightKg?: number; impedanceOhm?: number | null; hasRealTiming?: boolean } = {},
  ) {
    await this.waitForFrameListener();
    await this.page.evaluate((value) => devControls.scaleLink.stepOn(value), options);
  }

  async emitFrame(frame: ScaleFrame) {
    await this.waitForFrameListener();
    await this.page.evaluate((value) => devControls.scaleLink.emitFrame(value), frame);
  }

  async setOffline(isOffline: boolean) {
    await this.page.evaluate((value) => devControls.network.setOffline(value), isOffline);
  }
}
