import { act, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { buildPlanRecord } from '~/test/builders';
import { press } from '~/test/interactions';
import { renderApp } from '~/test/renderApp';

const duplicatedMessage = /Midsummer.*drafts/i;

async function duplicatePlan() {
  await renderApp({ plans: [buildPlanRecord()] });
  await press('More actions for Midsummer');
  await press('Duplicate');
  await screen.findByText(duplicatedMessage);
}

it('keeps a message long enough to read', async () => {
  await duplicatePlan();

  await act(() => jest.advanceTimersByTime(2000));

  expect(screen.getByText(duplicatedMessage)).toBeOnTheScreen();
});

it('removes a message without a tap', async () => {
  await duplicatePlan();

  await act(() => jest.advanceTimersByTime(10_000));

  expect(screen.queryByText(duplicatedMessage)).not.toBeOnTheScreen();
});

it('is not covered by the keyboard', async () => {
  const keyboard = { isVisible: true, height: 280 };
  useKeyboardState.mockImplementation((select) => select(keyboard));

  await duplicatePlan();

  const { bottom } = StyleSheet.flatten(screen.getByTestId('toast').props.style);
  expect(bottom).toBeGreaterThan(keyboard.height);
});
