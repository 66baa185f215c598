import { screen } from '@testing-library/react-native';

import { pressAndroidBack } from '~/test/androidBack';
import { buildPlanRecord } from '~/test/builders';
import { openEditor } from '~/test/canvas';
import { fillField, press } from '~/test/interactions';
import { describeOnPlatform } from '~/services/__tests__/platforms';
import { renderApp } from '~/test/renderApp';

async function openRectangleDialog() {
  await openEditor({ outline: [] });
  await press('Rectangle…');
}

it('limits the lines of the outermost text of a dialog’s title', async () => {
  await renderApp({ plans: [buildPlanRecord()] });

  await press('More actions for Midsummer');

  expect(screen.getByRole('heading', { name: 'Midsummer' })).toHaveProp('numberOfLines', 3);
});

it('hides a dialog from screen readers while a question covers it', async () => {
  await openRectangleDialog();
  await fillField('Width', '7');

  await press('Close');

  await screen.findByRole('button', { name: 'Discard' });
  expect(screen.queryByLabelText('Width')).not.toBeOnTheScreen();
});

describeOnPlatform('android', () => {
  it('closes a confirmation that replaced a menu on back', async () => {
    await renderApp({ plans: [buildPlanRecord()] });
    await press('More actions for Midsummer');
    await press('Delete');

    await pressAndroidBack();

    expect(screen.queryByRole('button', { name: 'Cancel' })).not.toBeOnTheScreen();
  });

  it('closes a dialog before its screen on back', async () => {
    await openRectangleDialog();

    await pressAndroidBack();

    expect(screen.queryByLabelText('Width')).not.toBeOnTheScreen();
    expect(screen.getByTestId('canvas-area')).toBeOnTheScreen();
  });

  it('asks before back discards a dialog’s input', async () => {
    await openRectangleDialog();
    await fillField('Width', '7');

    await pressAndroidBack();

    expect(await screen.findByRole('button', { name: 'Discard' })).toBeOnTheScreen();
  });
});
