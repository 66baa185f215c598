import { createFakeServices } from '~/dev/fakes/fakeServices';

import { buildDiaryEntry } from './builders';
import { openEditor } from './canvas';
import { openTab, press } from './interactions';
import { renderApp } from './renderApp';

/** Launches the app with one entry, built from `overrides`, and its photo files, and opens it. */
export async function openDiaryEntry(overrides = {}, data = {}) {
  const entry = buildDiaryEntry(overrides);
  const services = createFakeServices();
  for (const name of entry.photoUris) services.photoFiles.contents.set(name, 'AAAA');
  await renderApp({ diary: [entry], ...data }, services);
  await openTab('Diary');
  await press(/^Lakeside B3,/);
  return { services, entry };
}

/** Launches the app with one plan, built from `overrides`, and presses its "Save to Diary". */
export async function openNewDiaryForm(overrides = {}, services = createFakeServices()) {
  await openEditor(overrides, {}, services);
  await press('Save to Diary');
  return services;
}
