import { screen } from '@testing-library/react-native';

import { colorsByScheme } from '~/lib/theme/tokens';
import { renderApp } from '~/test/renderApp';

it('resolves a colour class through the theme’s variables', async () => {
  await renderApp();

  const heading = await screen.findByRole('heading', { name: 'Plans' });

  expect(heading).toHaveStyle({ color: colorsByScheme.light.foreground });
});
