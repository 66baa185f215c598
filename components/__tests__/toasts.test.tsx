import { screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { buildPlanRecord } from '~/test/builders';
import { press } from '~/test/interactions';
import { renderApp } from '~/test/renderApp';

it('shows a toast above the keyboard', async () => {
  useKeyboardState.mockImplementation((select) => select({ isVisible: true, height: 280 }));
  await renderApp({ plans: [buildPlanRecord()] });
  await press('More actions for Midsummer');

  await press('Duplicate');

  expect(screen.getByTestId('toast')).toHaveStyle({ bottom: 362 });
});
