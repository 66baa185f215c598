import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { diaryRecordType } from '~/features/diary';
import { planRecordType } from '~/features/plan';
import { buildItem, buildPlan } from '~/test/builders';
import { openDiaryEntry, openNewDiaryForm } from '~/test/diary';
import { press, tabRole } from '~/test/interactions';
import { readStoredRecords } from '~/test/renderApp';

it('shows the wind that was chosen for the trip', async () => {
  const plan = buildPlan({ wind: { source: 'manual', fromDeg: 45, speedMs: 5 } });

  await openDiaryEntry({ planSnapshot: { plan, items: [] } });

  expect(screen.getByText(/^From NE, 5 m\/s · /)).toBeOnTheScreen();
});

it('opens the viewer at the tapped photo and steps to the next', async () => {
  await openDiaryEntry({ photoUris: ['a.jpg', 'b.jpg', 'c.jpg'] });

  await press('Photo 2 of 3');
  expect(screen.getByText('2 / 3')).toBeOnTheScreen();
  await press('Next photo');

  expect(screen.getByText('3 / 3')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Next photo' })).toBeDisabled();
});

it('shows a placeholder for a photo whose file is missing', async () => {
  await openDiaryEntry({ photoUris: ['a.jpg'] });

  await fireEvent(screen.getByTestId('photo-a.jpg'), 'error', { nativeEvent: { error: 'ENOENT' } });

  expect(screen.getByText('Photo not found')).toBeOnTheScreen();
});

it('deletes an entry with its photo files after confirmation', async () => {
  const { services } = await openDiaryEntry({ photoUris: ['a.jpg'] });

  await press('Delete entry');
  await press('Delete');

  expect(await screen.findByText('No trips in your diary yet')).toBeOnTheScreen();
  await waitFor(() => expect(services.photoFiles.contents.size).toBe(0));
  expect(await readStoredRecords(services, diaryRecordType)).toEqual([]);
});

it('keeps an entry when its deletion is cancelled', async () => {
  const { services, entry } = await openDiaryEntry();

  await press('Delete entry');
  await press('Cancel');

  expect(await readStoredRecords(services, diaryRecordType)).toEqual([entry]);
});

it('creates no plan when the reuse dialog is closed', async () => {
  const { services } = await openDiaryEntry();

  await press('Reuse layout');
  await press('Close');

  expect(await readStoredRecords(services, planRecordType)).toEqual([]);
});

it('reuses an item without its link to gear that is no longer in the library', async () => {
  const item = buildItem({ label: 'Old tent', gearId: '33333333-3333-4333-8333-333333333333' });
  const { services } = await openDiaryEntry({ planSnapshot: { plan: buildPlan(), items: [item] } });

  await press('Reuse layout');
  await press('Create plan');

  const [{ items }] = await readStoredRecords(services, planRecordType);
  expect(items[0].label).toBe('Old tent');
  expect(items[0]).not.toHaveProperty('gearId');
});

it('goes back from a reused layout to the list, not to the plan that was just recorded', async () => {
  await openNewDiaryForm();
  await press('Save');
  await press('Reuse layout');
  await press('Create plan');

  await press('Back');

  expect(await screen.findByRole(tabRole, { name: 'Plans' })).toBeOnTheScreen();
});

it('opens the Share screen for an entry whose plan no longer exists', async () => {
  await openDiaryEntry();

  await press('Share');

  expect(await screen.findByRole('button', { name: 'Share image' })).toBeOnTheScreen();
});
