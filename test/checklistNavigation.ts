import { screen } from '@testing-library/react-native';

import { press } from './interactions';

/** Opens the checklist of the only plan from its card on the Plans tab. */
export async function openChecklist() {
  await press(/^Checklist for/);
  await screen.findByRole('heading', { name: 'Checklist' });
}
