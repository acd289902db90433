/** Finds and operates controls by role and label, on any screen. */
import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

export function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await findButton(name));
}

export async function fillField(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function waitForFieldValue(label: string, expected: string) {
  await waitFor(() => expect(screen.getByLabelText(label)).toHaveDisplayValue(expected));
}

export async function waitForSheetToClose() {
  const options = { includeHiddenElements: true };
  await waitFor(() => expect(screen.queryByLabelText('Close', options)).toBeNull());
}

export async function openTab(name: string) {
  const role = Platform.OS === 'ios' ? 'button' : 'tab';
  await userEvent.press(await screen.findByRole(role, { name: new RegExp(`^${name}(,|$)`) }));
}
