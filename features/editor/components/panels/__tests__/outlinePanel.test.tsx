import { screen } from '@testing-library/react-native';

import { buildItem, buildRectangle } from '~/test/builders';
import { leaveEditor, openEditor, tapCanvas } from '~/test/canvas';
import { fillField, press } from '~/test/interactions';

async function openOutlinePanel(overrides) {
  const services = await openEditor(overrides);
  await press('Outline', 'radio');
  return services;
}

it('shows the area of the outline', async () => {
  await openOutlinePanel();

  expect(screen.getByText('80 m²')).toBeOnTheScreen();
});

it.each([
  [0, /^Tap the ground at each corner/],
  [2, /needs at least three/],
  [3, /tap the first one or Done/],
])('explains the next step after %d corners', async (vertexCount, expectedHint) => {
  await openOutlinePanel({
    outline: [],
    draftVertices: buildRectangle(10, 8).slice(0, vertexCount),
  });

  expect(screen.getByText(expectedHint)).toBeOnTheScreen();
});

it('closes the draft with Done and moves on to Place', async () => {
  const services = await openOutlinePanel({ outline: [], draftVertices: buildRectangle(10, 8) });

  await press('Done');

  expect(screen.getByRole('radio', { name: 'Place' })).toBeChecked();
  expect((await leaveEditor(services)).plan.outline).toEqual(buildRectangle(10, 8));
});

it('stays in Outline when Done is pressed with two corners', async () => {
  await openOutlinePanel({ outline: [], draftVertices: buildRectangle(10, 8).slice(0, 2) });

  await press('Done');

  expect(screen.getByText('Edges cross')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Outline' })).toBeChecked();
});

it('deletes the selected corner', async () => {
  const services = await openOutlinePanel();

  await tapCanvas({ x: 0, y: 8 });
  await press('Delete corner');

  expect((await leaveEditor(services)).plan.outline).toEqual(buildRectangle(10, 8).slice(0, 3));
});

it('keeps the items when the outline is started over', async () => {
  const items = [buildItem()];
  const services = await openOutlinePanel({ items });

  await press('Start over');

  expect(await leaveEditor(services)).toMatchObject({ plan: { outline: [] }, items });
});

describe('the rectangle dialog', () => {
  it('draws a common pitch', async () => {
    const services = await openOutlinePanel({ outline: [] });

    await press('Rectangle…');
    await press('18 × 10 m', 'radio');
    await press('Draw rectangle');

    expect((await leaveEditor(services)).plan.outline).toEqual(buildRectangle(18, 10));
  });

  it('accepts a decimal comma and full-width digits', async () => {
    const services = await openOutlinePanel({ outline: [] });

    await press('Rectangle…');
    await fillField('Width', '7,5');
    await fillField('Length', '１２');
    await press('Draw rectangle');

    expect((await leaveEditor(services)).plan.outline).toEqual(buildRectangle(7.5, 12));
  });

  it('states the range of a side that is outside it', async () => {
    await openOutlinePanel();

    await press('Rectangle…');
    await fillField('Width', '0');
    await press('Draw rectangle');

    expect(await screen.findByText('Enter a length from 1 to 1000 m')).toBeOnTheScreen();
  });
});
