import { runInBatches } from '~/lib/runInBatches';
import { buildItem, buildPlan, buildRectangle } from '~/test/builders';

import { searchPlacements } from '../util/searchPlacements';
import { getOfferedSuggestions } from '../util/suggestionOutcome';

function buildSuggestion(sunMinutes, isImprovement = true) {
  return { shade: { sunMinutes }, currentShade: { sunMinutes: 100 }, isImprovement };
}

it('leaves out a spot that is no improvement', () => {
  expect(getOfferedSuggestions([buildSuggestion(100, false)], 'shade')).toEqual([]);
});

it('leaves out a spot with more time in sun when another has less', () => {
  const suggestions = [buildSuggestion(140), buildSuggestion(60)];

  expect(getOfferedSuggestions(suggestions, 'shade')).toEqual([suggestions[1]]);
});

it('offers a spot with more time in sun when it is the only improvement', () => {
  expect(getOfferedSuggestions([buildSuggestion(140)], 'shade')).toHaveLength(1);
});

it('offers no morning spot with more sun to a tent beside a tree', async () => {
  const items = [buildItem({ x: 6, y: 5 }), buildItem({ kind: 'shade', x: 7, y: 3 })];
  const plan = buildPlan({ outline: buildRectangle(10, 10) });
  const task = searchPlacements({ plan, items, itemId: items[0].id, dayPeriod: 'morning' });

  const offered = getOfferedSuggestions(await runInBatches(task), 'shade');

  const addedMinutes = offered.map(
    ({ shade, currentShade }) => shade.sunMinutes - currentShade.sunMinutes,
  );
  expect(addedMinutes).not.toEqual([]);
  expect(Math.max(...addedMinutes)).toBeLessThanOrEqual(0);
});
