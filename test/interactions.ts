import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

export const tabRole = Platform.OS === 'ios' ? 'button' : 'tab';

/** Waits for the control with this accessible name, then presses it. */
export async function press(name, role = 'button') {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

export async function openTab(name) {
  await press(name, tabRole);
}

/** Replaces the text of the input with this label. */
export async function fillField(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}
