import { screen } from '@testing-library/react-native';

import { buildPlanRecord } from '~/test/builders';
import { renderApp } from '~/test/renderApp';

it('lists the plans without reading the gazetteer', async () => {
  const { gazetteer } = await renderApp({ plans: [buildPlanRecord()] });

  expect(await screen.findByRole('button', { name: /^Midsummer,/ })).toBeOnTheScreen();
  expect(gazetteer.readCount).toBe(0);
});
