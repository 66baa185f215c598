import { buildPlanRecord } from '../builders';
import { openPlan } from './canvas';
import { expect, openApp, tap, test } from './preview';

test('a deselected segment has the text colour of the other unselected one', async ({ page }) => {
  await openApp(page, { data: { plans: [buildPlanRecord()] } });
  await openPlan(page);
  const getLabel = (name) => page.getByRole('radio', { name, exact: true }).getByText(name);

  await tap(page, 'Select', 'radio');

  const unselectedColor = await getLabel('Outline').evaluate(
    (text) => getComputedStyle(text).color,
  );
  await expect(getLabel('Place')).toHaveCSS('color', unselectedColor);
});
