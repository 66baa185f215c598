import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';

import { Button, IconButton, Text } from '~/components/ui';
import { formatPosition } from '~/features/itemControls';
import { groupWarningsByItem, type LayoutWarning } from '~/features/layoutCheck';
import type { PlacedItem } from '~/features/plan';
import { useFormatter } from '~/hooks/useFormatter';
import { useChangeAnnouncement } from '~/hooks/useScreenReader';
import { useTranslation } from '~/hooks/useTranslation';
import { getCoordinates } from '~/lib/coordinates';

import { useEditor, useEditorActions, useEditorPlan, useItems } from '../../hooks/useEditor';
import { getSelectedItem } from '../../util/selectors';
import { ItemSummary, useItemTexts } from './ItemSummary';
import { NudgeList, NudgeRow } from './nudge/NudgeList';
import { getItemNudges } from './nudge/nudges';
import { useLayoutCheck } from './useLayoutCheck';

function ItemRow({ item, warnings }: { item: PlacedItem; warnings: readonly LayoutWarning[] }) {
  const formatter = useFormatter();
  const { t } = formatter;
  const actions = useEditorActions();
  const isSelected = useEditor((state) => state.selectedItemId === item.id);
  const { title, warningTexts } = useItemTexts(item, warnings);
  const position = t('panels.check.rotated', {
    position: formatPosition(item, formatter),
    angle: Math.round(item.rotation),
  });
  useChangeAnnouncement([position, ...warningTexts], isSelected);

  return (
    <NudgeRow
      label={[title, ...warningTexts].join(', ')}
      hint={item.locked ? `${t('panels.inspector.locked')}, ${position}` : position}
      isSelected={isSelected}
      nudges={getItemNudges(item, actions, t)}
      onSelect={() => actions.selectItem(item.id)}
      action={
        isSelected && (
          <IconButton
            label={t('common.edit')}
            icon={Pencil}
            color="primary"
            onPress={actions.closeSheet}
          />
        )
      }
    >
      <ItemSummary item={item} warnings={warnings} isExpanded />
    </NudgeRow>
  );
}

export function CheckLayoutPanel() {
  const { t } = useTranslation();
  const actions = useEditorActions();
  const plan = useEditorPlan();
  const items = useItems();
  const selectedItem = useEditor(getSelectedItem);
  const { warnings, summary, isOutlineOpen } = useLayoutCheck();
  const [isExpanded, setIsExpanded] = useState(false);

  // An item keeps its row while the sheet is open, also after its warning is resolved.
  const [listedIds, setListedIds] = useState<ReadonlySet<string>>(new Set());
  const problemIds = new Set([...listedIds, ...warnings.map(({ item }) => item.id)]);
  if (problemIds.size > listedIds.size) setListedIds(problemIds);

  // An overlap is listed once, under one of its items. The other names it only while selected.
  const warningsById = groupWarningsByItem(warnings);
  function renderRow(item: PlacedItem) {
    const rowWarnings = (warningsById.get(item.id) ?? []).filter(
      (warning) => item === selectedItem || warnings.includes(warning),
    );
    return <ItemRow key={item.id} item={item} warnings={rowWarnings} />;
  }

  const otherItems = items.filter(({ id }) => !problemIds.has(id));
  // What the check could not test, so that an empty result is never read as a guarantee.
  const limits = [
    isOutlineOpen && t('panels.check.needsOutline'),
    !getCoordinates(plan) && t('panels.check.needsLocation'),
    !plan.wind && t('panels.check.needsWind'),
    t('panels.check.disclaimer'),
  ];
  const rows = [
    ...[...problemIds].flatMap((id) => items.filter((item) => item.id === id).map(renderRow)),
    otherItems.length > 0 && (
      <Button
        key="toggle"
        label={t(`panels.check.${problemIds.size > 0 ? 'otherItems' : 'allItems'}`, {
          count: otherItems.length,
        })}
        aria-expanded={isExpanded}
        icon={isExpanded ? ChevronUp : ChevronDown}
        variant="ghost"
        size="small"
        onPress={() => setIsExpanded(!isExpanded)}
        className="justify-start px-2"
      />
    ),
    ...otherItems.filter((item) => isExpanded || item === selectedItem).map(renderRow),
    <Text key="limits" variant="secondary" color="mutedForeground" className="px-2 py-1">
      {limits.filter(Boolean).join(' ')}
    </Text>,
  ].filter((row) => row !== false);

  return (
    <NudgeList
      title={t('panels.check.title')}
      summary={summary}
      rows={rows}
      selectedIndex={rows.findIndex(({ key }) => key === selectedItem?.id)}
      nudges={selectedItem ? getItemNudges(selectedItem, actions, t) : []}
    />
  );
}
