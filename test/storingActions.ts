import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildChecklist,
  buildDiaryEntry,
  buildGearItem,
  buildHouseholds,
  buildItem,
  buildPlanRecord,
} from './builders';
import { openChecklist } from './checklistNavigation';
import { answerQuestions, waitUntilArranged } from './hereNow';
import { fillField, openTab, press } from './interactions';
import { readFixture } from './readFixture';

const tent = buildGearItem();
const plans = [buildPlanRecord({ items: [buildItem({ gearId: tent.id })] })];
const checklists = [buildChecklist({ entries: [{ gearId: tent.id, packed: true }] })];
const fullData = {
  gear: [tent],
  plans,
  checklists,
  diary: [buildDiaryEntry({ visitDate: '2026-06-21' })],
};

const households = buildHouseholds(['Lin', 'Chen']);
const groupRecord = buildPlanRecord({
  households,
  myHouseholdId: households[0].id,
  groupGear: [{ id: tent.id, name: 'Firewood', quantity: 2, householdId: households[0].id }],
  items: [buildItem({ kind: 'tarp' })],
});
const groupOptions = { data: { plans: [groupRecord] } };

/** Each step is a function, or the name of a button to press. */
function createSteps(...steps) {
  return async (services) => {
    for (const step of steps) await (typeof step === 'string' ? press(step) : step(services));
  };
}

const openPlan = () => press(/^Midsummer,/);
const openPlanMenu = async () =>
  fireEvent(await screen.findByRole('button', { name: /^Midsummer,/ }), 'longPress');
const openGroup = createSteps(openPlanMenu, 'Group trip');
const openGroupGear = createSteps(openGroup, () => press('Who brings what', 'radio'));
const openGear = () => openTab('Gear');
const openEntry = createSteps(
  () => openTab('Diary'),
  () => press(/^Lakeside B3,/),
);
const fillName = () => fillField('Name', 'Changed');
const pickPegsAndMallet = createSteps(
  'Pick from a starter set',
  () => press('Pegs', 'checkbox'),
  () => press('Mallet', 'checkbox'),
);
const calibratePicture = createSteps(
  'Trace a picture',
  'Choose a picture',
  'Use the picture’s whole width',
  () => press(/^It’s a parked car/),
  'Next',
);
const deleteTent = createSteps('Actions for Dome tent', 'Delete');
/** A toast's button follows that of the notice above the screen. */
const pressTryAgain = async () =>
  fireEvent.press((await screen.findAllByRole('button', { name: 'Try again' })).at(-1));

function pickFile(fixtureName) {
  return async ({ documentPicker }) => {
    documentPicker.content = readFixture(fixtureName);
    await press('Import plan file');
  };
}

async function pickGroupFile({ documentPicker }) {
  documentPicker.content = JSON.stringify({ format: 'campplan', version: 1, ...groupRecord });
  await press('Import plan file');
  await press('Lin, Household 1', 'radio');
}

/** The last parameter holds `data`, `successText` and `retry`, which repeats `submit` by default. */
function defineAction(name, writeCount, prepareSteps, submitSteps, options = {}) {
  const [prepare, submit] = [createSteps(...prepareSteps), createSteps(...submitSteps)];
  return { name, writeCount, prepare, submit, data: fullData, ...options };
}

/** Every action that writes to storage, with its number of writes. Add each new one. */
export const storingActions = [
  defineAction('New plan', 1, ['New plan', fillName], ['Save'], { data: {} }),
  defineAction(
    'I’m here now',
    2,
    [() => answerQuestions()],
    ['Go on without north', waitUntilArranged],
    {
      data: {},
      successText: /, low edge /,
    },
  ),
  defineAction('Edit details', 1, [openPlanMenu, 'Edit details', fillName], ['Save']),
  defineAction('Archive', 1, [], [openPlanMenu, 'Archive'], { successText: 'Archived' }),
  defineAction('Duplicate', 2, [], [openPlanMenu, 'Duplicate'], { successText: /^Added “/ }),
  defineAction('Delete a plan', 3, [openPlan], ['More actions', 'Delete', 'Delete'], {
    successText: /^No plans yet/,
  }),
  defineAction(
    'Trace a picture',
    1,
    [openPlan, () => press('Outline', 'radio'), calibratePicture],
    ['Done'],
  ),

  defineAction('Add a household', 1, [openGroup, 'Add household', fillName], ['Add']),
  defineAction(
    'Edit a household',
    1,
    [openGroup, 'Chen, Household 2', fillName],
    ['Save'],
    groupOptions,
  ),
  defineAction('Remove a household', 1, [openGroup, 'Chen, Household 2'], ['Remove'], {
    ...groupOptions,
    successText: 'Removed “Chen”',
  }),
  defineAction(
    'Undo a household’s removal',
    1,
    [openGroup, 'Chen, Household 2', 'Remove'],
    ['Undo'],
    {
      ...groupOptions,
      retry: pressTryAgain,
    },
  ),
  defineAction(
    'Add group gear',
    1,
    [openGroupGear, 'Add group gear', fillName],
    ['Add'],
    groupOptions,
  ),
  defineAction(
    'Add group gear from the canvas',
    1,
    [openGroupGear],
    ['Add 1 from the canvas'],
    groupOptions,
  ),
  defineAction(
    'Claim group gear',
    1,
    [openGroupGear, 'Firewood × 2'],
    [() => press('Chen, Household 2', 'radio')],
    groupOptions,
  ),
  defineAction('Remove group gear', 1, [openGroupGear, 'Edit Firewood'], ['Remove'], {
    ...groupOptions,
    successText: 'Removed “Firewood”',
  }),
  defineAction('Add my share to the checklist', 1, [openGroupGear], ['Add to my checklist'], {
    ...groupOptions,
    successText: 'Your share is on your checklist',
  }),

  defineAction('Add gear', 1, [openGear, 'Add gear', fillName], ['Save'], { data: {} }),
  defineAction('Edit gear', 1, [openGear, 'Dome tent', fillName], ['Save']),
  defineAction('Add starter gear', 2, [openGear, pickPegsAndMallet], ['Add 2 items']),
  defineAction(
    'Import a gear list',
    2,
    [openGear, 'Import a list', () => fillField('Or paste a list', 'Pegs x8\nMallet'), 'Preview'],
    ['Add 2 items'],
    { successText: 'Added 2 items' },
  ),
  defineAction(
    'Save to my gear',
    1,
    [openPlan, 'Check layout', 'All items (1)', 'Tent', 'Edit', 'Options for Tent'],
    ['Save to my gear'],
    {
      data: { plans: [buildPlanRecord({ items: [buildItem({ x: 4, y: 4 })] })] },
      successText: '“Tent” is in your gear',
    },
  ),
  defineAction('Delete gear', 3, [openGear], [deleteTent], { successText: /^Deleted “/ }),
  defineAction('Undo a gear deletion', 3, [openGear, deleteTent], ['Undo'], {
    retry: pressTryAgain,
  }),

  defineAction('Create checklist', 1, [openChecklist], ['Create checklist'], {
    data: { gear: [tent], plans },
  }),
  defineAction(
    'Start a checklist from starter gear',
    3,
    [openChecklist, pickPegsAndMallet],
    ['Add 2 items'],
    { data: { plans } },
  ),
  defineAction(
    'Add a one-off item',
    1,
    [openChecklist, 'More actions', 'Add a one-off item', fillName],
    ['Add'],
  ),
  defineAction(
    'Remove a checklist entry',
    1,
    [openChecklist, 'Edit Dome tent'],
    ['Remove', 'Remove'],
  ),
  defineAction(
    'Start a checklist from the canvas',
    1,
    [openChecklist, 'Copy from a trip or the canvas'],
    ['What’s on the canvas'],
    { data: { gear: [tent], plans }, successText: 'Added 1 item' },
  ),
  defineAction('Tick', 1, [openChecklist], [() => press('Dome tent', 'checkbox')], {
    retry: pressTryAgain,
  }),
  defineAction('Reset', 1, [openChecklist], ['Reset', 'Clear ticks']),
  defineAction('Mark plan as ready', 1, [openChecklist], ['Mark plan as ready'], {
    successText: /^Your plan is ready/,
  }),
  defineAction(
    'Delete checklist',
    1,
    [openChecklist],
    ['More actions', 'Delete checklist', 'Delete'],
  ),

  defineAction(
    'Save to Diary',
    1,
    [openPlan, 'Save to Diary', () => fillField('Notes', 'Windy'), 'Add photos'],
    ['Save'],
    { data: { plans }, successText: 'Saved to your diary' },
  ),
  defineAction(
    'Edit a diary entry',
    1,
    [openEntry, 'Edit', () => fillField('Notes', 'Windy')],
    ['Save'],
  ),
  defineAction('Delete a diary entry', 1, [openEntry], ['Delete entry', 'Delete'], {
    successText: 'No trips in your diary yet',
  }),
  defineAction('Reuse layout', 2, [openEntry, 'Reuse layout'], ['Create plan']),

  defineAction('Change a setting', 1, [() => openTab('Settings')], [() => press('Dark', 'radio')], {
    retry: pressTryAgain,
  }),
  defineAction('Import plan', 2, [pickFile('plan-v1.campplan')], ['Import'], {
    data: {},
    successText: 'Imported as your own copy',
  }),
  defineAction('Import a group plan', 3, [pickGroupFile], ['Import'], {
    data: {},
    successText: 'Imported as your own copy',
  }),
  defineAction('Import all data', 10, [pickFile('backup-v1.campbackup')], ['Import'], {
    data: {},
    successText: 'Import complete',
    retry: createSteps('Continue'),
  }),
];
