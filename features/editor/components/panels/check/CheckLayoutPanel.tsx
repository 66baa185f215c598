import { useState } from 'react';
import { FlatList } from 'react-native';

import { Text } from '~/components/ui';
import { useTranslation } from '~/hooks/useTranslation';
import { getCoordinates } from '~/lib/coordinates';

import { useEditor, useEditorActions, useEditorPlan } from '../../../hooks/useEditor';
import { getIdsBySeverity, sortChecks } from '../../../util/layoutWarnings';
import { getSelectedItem } from '../../../util/selectors';
import { NudgeBar } from '../nudge/NudgeBar';
import { NudgeListHeading } from '../nudge/NudgeListHeading';
import { getItemNudges } from '../nudge/nudges';
import { useLayoutCheck } from '../useLayoutCheck';
import { useToolOutput } from '../../../hooks/useToolOutput';
import { ItemCheckRow } from './ItemCheckRow';

/** What the check could not test, so that an empty result is never read as a guarantee. */
function CheckLimits() {
  const { t } = useTranslation();
  const plan = useEditorPlan();
  const notes = [
    !getCoordinates(plan) && t('panels.check.needsLocation'),
    !plan.wind && t('panels.check.needsWind'),
    t('panels.check.disclaimer'),
  ].filter(Boolean);
  return (
    <Text variant="secondary" color="mutedForeground" className="px-2 py-1">
      {notes.join(' ')}
    </Text>
  );
}

function CheckList() {
  const { t } = useTranslation();
  const actions = useEditorActions();
  const selectedItem = useEditor(getSelectedItem);
  const { checks, warningCount, summary } = useLayoutCheck();
  // Fixed while the list is open, so a row stays under the finger when its warning is resolved.
  const [orderedIds] = useState(() => getIdsBySeverity(checks));
  const [hadWarnings] = useState(warningCount > 0);

  return (
    <>
      <NudgeListHeading
        title={t('panels.check.title')}
        summary={summary}
        onClose={actions.closeSheet}
      />
      <FlatList
        data={sortChecks(checks, orderedIds)}
        initialNumToRender={4}
        maxToRenderPerBatch={4}
        windowSize={3}
        keyExtractor={({ item }) => item.id}
        renderItem={({ item: check }) => <ItemCheckRow check={check} />}
        ListHeaderComponent={hadWarnings ? null : <CheckLimits />}
        ListFooterComponent={hadWarnings ? <CheckLimits /> : null}
        contentContainerClassName="gap-1 px-2.5 pb-3"
      />
      {selectedItem && (
        <NudgeBar nudges={getItemNudges(selectedItem, actions, t)} disabled={selectedItem.locked} />
      )}
    </>
  );
}

export function CheckLayoutPanel() {
  // A list that opened before the first sun check ended takes its order again.
  return <CheckList key={useToolOutput().westernSun ? 'checked' : 'checking'} />;
}
