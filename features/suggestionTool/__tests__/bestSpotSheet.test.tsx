import { screen } from '@testing-library/react-native';

import { buildItem, buildRectangle } from '~/test/builders';
import { dragCanvas, leaveEditor, openEditor, tapCanvas } from '~/test/canvas';
import { press } from '~/test/interactions';

const findShadeLabel = 'Best spot';
const firstCardName = /^Move to spot 1:/;

// In the afternoon the tree shades the ground to its east, and the tent is to its west.
const tent = buildItem({ x: 2, y: 4 });
const tree = buildItem({ kind: 'shade', x: 6, y: 4 });

async function openSuggestions(items, planOverrides = {}) {
  const services = await openEditor({ items, ...planOverrides });
  await tapCanvas(items[0]);
  await press(findShadeLabel);
  return services;
}

describe('Best spot', () => {
  it('says why a spot is suggested', async () => {
    await openSuggestions([tent, tree]);

    const name = /^Move to spot 1: Shaded .*\. \d h .*less sun than now$/;
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  it('moves the tent into the shade with a tap on a card', async () => {
    const services = await openSuggestions([tent, tree]);

    await press(firstCardName);

    expect((await leaveEditor(services)).items[0].x).toBeGreaterThan(tree.x);
  });

  it('moves the tent with a tap on its preview', async () => {
    const services = await openSuggestions([tent, tree]);
    await screen.findByTestId('placement-previews');

    await tapCanvas({ x: 8, y: 4 });

    expect((await leaveEditor(services)).items[0].x).toBeGreaterThan(tree.x);
  });

  it('is one undo step', async () => {
    const services = await openSuggestions([tent, tree]);
    await press(firstCardName);

    await press('Undo');

    expect((await leaveEditor(services)).items).toEqual([tent, tree]);
  });

  it('withdraws its suggestions when the plan is edited', async () => {
    await openSuggestions([tent, tree]);
    await screen.findByTestId('placement-previews');

    await dragCanvas(tree, { x: 6, y: 1 });

    expect(screen.queryByTestId('placement-previews')).toBeNull();
    expect(screen.queryByRole('button', { name: firstCardName })).toBeNull();
  });

  it('opens from the shade map for the period that the map shows', async () => {
    await openEditor({ items: [{ ...tent, x: 8 }, tree] });
    await press('Sun');
    await press('Shade map');
    await press('Morning', 'radio');

    await press(findShadeLabel);

    expect(await screen.findByRole('button', { name: firstCardName })).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Morning' })).toBeChecked();
  });

  it('seeks morning sun on request', async () => {
    await openSuggestions([tent, tree]);

    await press('Find sun', 'checkbox');

    expect(
      await screen.findByRole('button', { name: /^Move to spot 1: .*more sun than now$/ }),
    ).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Morning' })).toBeChecked();
  });

  it('searches once a locked item is unlocked', async () => {
    await openSuggestions([{ ...tent, locked: true }, tree]);
    expect(screen.getByText('Tent is locked')).toBeOnTheScreen();

    await press('Unlock');

    expect(await screen.findByRole('button', { name: firstCardName })).toBeOnTheScreen();
  });

  it.each([
    ['No spot is shadier than this one', {}],
    ['Tent doesn’t fit anywhere', { outline: buildRectangle(2.5, 6) }],
    ['Where is the site?', { lat: null, lon: null }],
  ])('can say "%s"', async (expectedText, planOverrides) => {
    await openSuggestions([tent], planOverrides);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('names the fire when its clearance leaves no spot', async () => {
    const firePit = buildItem({
      kind: 'custom',
      variant: 'firePit',
      x: 5,
      y: 4,
      width: 0.6,
      length: 0.6,
    });

    await openSuggestions([tent, firePit], { outline: buildRectangle(8, 8) });

    expect(await screen.findByText(/stay 3 m from a fire/)).toBeOnTheScreen();
  });

  it('asks for an outline when there is none', async () => {
    await openEditor({ items: [tent], outline: [] });
    await press('Select', 'radio');
    await tapCanvas(tent);

    await press(findShadeLabel);

    expect(screen.getByText('Draw the site first')).toBeOnTheScreen();
  });
});
