import { useTranslation } from '~/hooks/useTranslation';

import { useEditorPlan, useItems } from '../../hooks/useEditor';
import { formatWarningCount } from '../../util/itemDescriptions';
import { checkItems, countWarnings } from '../../util/layoutWarnings';
import { useToolOutput } from '../../hooks/useToolOutput';

/** The warnings of every item, with their count in words once the sun check has ended. */
export function useLayoutCheck() {
  const { t } = useTranslation();
  const plan = useEditorPlan();
  const items = useItems();
  const { westernSun } = useToolOutput();
  const checks = checkItems(plan, items, westernSun ?? []);
  const warningCount = countWarnings(checks);
  const summary = westernSun ? formatWarningCount(warningCount, t) : t('panels.check.checking');
  return { checks, warningCount, summary };
}
