import { act, screen } from '@testing-library/react-native';

import { actionToastDurationMs } from '~/components/ui';

import { buildGearItem, buildItem, buildPlanRecord } from '../builders';
import { dragCanvas, getCanvasTexts, leaveEditor, openPlan } from '../canvas';
import { openTab, press } from '../interactions';
import { renderApp } from '../renderApp';

const gearItem = buildGearItem({ name: 'Blue dome' });
const tent = buildItem({ label: gearItem.name, gearId: gearItem.id, x: 3, y: 4 });

async function requestGearDeletion() {
  const plans = [buildPlanRecord({ items: [tent] })];
  const services = await renderApp({ gear: [gearItem], plans });
  await openTab('Gear');
  await press('Actions for Blue dome');
  await press('Delete');
  await openTab('Plans');
  return services;
}

async function endUndoPeriod() {
  await act(() => jest.advanceTimersByTimeAsync(actionToastDurationMs));
}

it('keeps the tent and its label on the canvas after its gear is deleted', async () => {
  await requestGearDeletion();
  await endUndoPeriod();

  await openPlan();

  expect(getCanvasTexts()).toContain('Blue dome');
});

it('stores the tent unchanged except for its link', async () => {
  const services = await requestGearDeletion();
  await endUndoPeriod();
  await openPlan();

  const { items } = await leaveEditor(services);

  expect(items).toEqual([{ ...tent, gearId: undefined }]);
});

it('does not restore the link through Undo on the canvas', async () => {
  const services = await requestGearDeletion();
  await openPlan();
  await dragCanvas({ x: 3, y: 4 }, { x: 6, y: 4 });
  await endUndoPeriod();

  await press('Undo');

  expect(screen.getByRole('button', { name: 'Redo' })).toBeEnabled();
  expect((await leaveEditor(services)).items).toEqual([{ ...tent, gearId: undefined }]);
});
