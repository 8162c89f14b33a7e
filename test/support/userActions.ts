import { fireEventAsync, screen } from '@testing-library/react-native';

type Name = string | RegExp;

async function pressByRole(role: 'button' | 'radio', name: Name) {
  await fireEventAsync.press(await screen.findByRole(role, { name, disabled: false }));
}

export const pressButton = (name: Name) => pressByRole('button', name);

export const selectOption = (name: Name) => pressByRole('radio', name);

/** These tests run as iOS, where a tab has the `button` role. */
export const openTab = (name: Name) => pressByRole('button', name);

export async function enterText(label: Name, text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

/** Keeps the birth date wheels at their initial date. */
export async function fillProfileForm({ name = 'Daniel', sex = 'Male', height = '175' } = {}) {
  await enterText('Name', name);
  await selectOption(sex);
  await pressButton(/^Birth date/);
  await pressButton('Done');
  await enterText('Height (cm)', height);
}
