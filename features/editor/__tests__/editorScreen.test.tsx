import { screen } from '@testing-library/react-native';
import { Platform, StyleSheet } from 'react-native';

import { planRecordType } from '~/features/plan';
import { getVariantTemplate } from '~/lib/items/itemTemplates';
import { pressAndroidBack } from '~/test/androidBack';
import { buildItem } from '~/test/builders';
import {
  dragCanvas,
  getCanvasTexts,
  getCanvasView,
  layOutView,
  leaveEditor,
  openEditor,
  tapCanvas,
  toCanvasPixels,
} from '~/test/canvas';
import { fillField, press } from '~/test/interactions';
import { readStoredRecords } from '~/test/renderApp';

const tent = buildItem({ x: 3, y: 6 });

function getSunButton() {
  return screen.getByRole('button', { name: 'Sun' });
}

it.each([
  ['Outline', { outline: [] }],
  ['Place', {}],
  ['Select', { items: [tent] }],
])('opens in %s mode when that is the next step', async (name, overrides) => {
  await openEditor(overrides);

  expect(screen.getByRole('radio', { name })).toBeChecked();
});

it('names the site and the date in the header', async () => {
  await openEditor();

  expect(screen.getByText('Lakeside B3')).toBeOnTheScreen();
  expect(screen.getByText('· Mon 21 Jun')).toBeOnTheScreen();
});

it('opens the checklist from the header', async () => {
  await openEditor();

  await press('Checklist');

  expect(await screen.findByRole('heading', { name: 'Checklist' })).toBeOnTheScreen();
});

describe('the north arrow', () => {
  async function saveBearing(text) {
    const services = await openEditor();
    await press('Set north');
    await fillField('North bearing', text);
    await press('Save');
    return services;
  }

  it('sets north', async () => {
    const services = await saveBearing('90');

    expect((await leaveEditor(services)).plan.northBearing).toBe(90);
  });

  it('keeps a bearing that is out of range in its dialog', async () => {
    await saveBearing('400');

    expect(await screen.findByText(/359/)).toBeOnTheScreen();
  });
});

describe.each(['Share', 'Save to Diary'])('%s', (buttonName) => {
  const triangle = [
    { x: 0, y: 0 },
    { x: 6, y: 0 },
    { x: 6, y: 5 },
  ];

  it('closes an outline that can be closed', async () => {
    const services = await openEditor({ outline: [], draftVertices: triangle });

    await press(buttonName);

    const [record] = await readStoredRecords(services, planRecordType);
    expect(record.plan.outline).toEqual(triangle);
  });

  it('names an outline that cannot be closed', async () => {
    await openEditor({ outline: [], draftVertices: triangle.slice(0, 2) });

    await press(buttonName);

    expect(await screen.findByText('The outline is not closed')).toBeOnTheScreen();
  });
});

it('undoes and redoes from the header', async () => {
  const services = await openEditor({ items: [tent] });
  await dragCanvas(tent, { x: 5, y: 6 });
  await dragCanvas({ x: 5, y: 6 }, { x: 7, y: 6 });

  await press('Undo');
  await press('Undo');
  await press('Redo');

  expect((await leaveEditor(services)).items[0].x).toBe(5);
});

it('refuses item 501 and says why', async () => {
  await openEditor({ items: Array.from({ length: 500 }, () => buildItem({ kind: 'zone' })) });
  await press('Place', 'radio');

  await press('Tent');

  expect(
    screen.getByText('It holds up to 500 items. Delete one to add another.'),
  ).toBeOnTheScreen();
});

it('keeps details from the plan form when the layout is edited afterwards', async () => {
  const services = await openEditor({ items: [tent] });
  await press('More actions');
  await press('Edit details');
  await fillField('Name', 'Autumn');
  await press(/^Save/);
  await screen.findByRole('heading', { name: 'Autumn' });

  await dragCanvas(tent, { x: 5, y: 6 });

  expect(await leaveEditor(services)).toMatchObject({
    plan: { name: 'Autumn' },
    items: [{ x: 5 }],
  });
});

it('returns to the list when the plan is deleted from its menu', async () => {
  const services = await openEditor({ items: [tent] });
  await dragCanvas(tent, { x: 5, y: 6 });

  await press('More actions');
  await press('Delete');
  await press('Delete');

  expect(await screen.findByText('No plans yet – draw your first site')).toBeOnTheScreen();
  expect(await readStoredRecords(services, planRecordType)).toEqual([]);
});

it('closes the Sun sheet on a second press of its button', async () => {
  await openEditor();

  await press('Sun');
  await press('Sun');

  expect(getSunButton()).not.toBeSelected();
});

describe('the sheet', () => {
  const canvasHeightPx = 600;
  const handleHeightPx = 22;

  async function openWithSheet(contentHeightPx) {
    await openEditor({ items: [tent] });
    await layOutView('canvas-area', canvasHeightPx);
    await layOutView('sheet-content', contentHeightPx);
  }

  function getContentLimit() {
    return screen.getByTestId('sheet-content').props.style.maxHeight;
  }

  it('never covers the selection', async () => {
    await openWithSheet(60);
    await dragCanvas({ x: 8, y: 1 }, { x: 8, y: 3 });
    await tapCanvas(tent);

    await layOutView('sheet-content', 260);

    const tentBottomPx = toCanvasPixels({ x: tent.x, y: tent.y + 1.5 }).y;
    expect(tentBottomPx).toBeLessThan(canvasHeightPx - handleHeightPx - 260);
  });

  it('keeps the view still while its next content has no height yet', async () => {
    await openWithSheet(200);
    const view = getCanvasView();

    await layOutView('sheet-content', 0);

    expect(getCanvasView()).toEqual(view);
  });

  it('does not refit the plan before the next sheet is measured', async () => {
    await openWithSheet(200);
    const view = getCanvasView();

    await press('Sun');

    expect(getCanvasView()).toEqual(view);
  });

  it('grows from its handle when its content overflows', async () => {
    await openWithSheet(60);
    const regularLimitPx = getContentLimit();
    await layOutView('sheet-content', regularLimitPx);

    await press('Enlarge the panel');

    expect(getContentLimit()).toBeGreaterThan(regularLimitPx);
  });

  async function openWeatherAtMaxHeight() {
    await openEditor();
    await layOutView('canvas-area', 455, 320);
    await press('Weather');
    await layOutView('sheet-content', getContentLimit(), 320);
  }

  it('does not offer to grow when it is at its maximum height', async () => {
    await openWeatherAtMaxHeight();

    expect(screen.queryByRole('button', { name: 'Enlarge the panel' })).not.toBeOnTheScreen();
  });

  it('keeps a tool open when its handle shrinks it', async () => {
    await openWeatherAtMaxHeight();

    await press('Shrink the panel');

    expect(screen.getByRole('button', { name: 'Weather' })).toBeSelected();
    expect(screen.getByRole('button', { name: 'Enlarge the panel' })).toBeOnTheScreen();
  });

  it('is not covered by a toast', async () => {
    await openWithSheet(200);
    await tapCanvas(tent);
    await press(/^Options for/);

    await press('Save to my gear');

    const { bottom } = StyleSheet.flatten((await screen.findByTestId('toast')).props.style);
    expect(bottom).toBeGreaterThan(handleHeightPx + 200);
  });

  it('shrinks to its handle to give the canvas more room', async () => {
    await openWithSheet(60);

    await press('Shrink the panel');

    expect(screen.queryByText('Tap an item to move, rotate or resize it.')).not.toBeOnTheScreen();
  });

  it('comes back when an item is tapped', async () => {
    await openWithSheet(60);
    await press('Shrink the panel');

    await tapCanvas(tent);

    expect(screen.getByTestId('sheet-content')).toBeVisible();
  });
});

if (Platform.OS === 'android') {
  describe('Android back', () => {
    it('closes the sheet first', async () => {
      await openEditor();
      await press('Sun');

      await pressAndroidBack();

      expect(getSunButton()).not.toBeSelected();
    });

    it('leaves the editor when no sheet is open', async () => {
      await openEditor();

      await pressAndroidBack();

      expect(screen.queryByTestId('canvas-area')).not.toBeOnTheScreen();
    });
  });
}

describe('the note "Outside site"', () => {
  const countNotes = () => getCanvasTexts().filter((text) => text === 'Outside site').length;

  it('is shown once for several narrow items', async () => {
    await openEditor({
      items: [2, 5, 8].map((x) => buildItem({ kind: 'chair', x, y: 8, width: 0.3, length: 3 })),
    });

    expect(countNotes()).toBe(1);
  });

  it('is left off the plan above the Sun sheet', async () => {
    await openEditor({ items: [buildItem({ x: 10 })] });
    expect(countNotes()).toBe(1);

    await press('Sun');

    expect(countNotes()).toBe(0);
  });
});

it('tells a selected fire pit which tent is too near', async () => {
  const firePit = buildItem({ ...getVariantTemplate('firePit'), x: 6, y: 6 });
  await openEditor({ items: [tent, firePit] });

  await tapCanvas(firePit);

  expect(screen.getByText('Less than 3 m from the tent')).toBeOnTheScreen();
});
