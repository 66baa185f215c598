import ListChecks from 'lucide-react-native/icons/list-checks';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';

import { Button, ListRow } from '~/components/ui';
import { useTranslation } from '~/hooks/useTranslation';

import { useEditor, useEditorActions } from '../../hooks/useEditor';
import { getSelectedItem } from '../../util/selectors';
import { SheetScrollView } from '../frame/SheetScrollView';
import { ToolSlot } from '../tools';
import { Inspector } from './inspector/Inspector';
import { PanelFigure, PanelHeading } from './PanelHeading';
import { StarterButton, useCanUseStarter } from './StarterButton';
import { useLayoutCheck } from './useLayoutCheck';

function EmptyLayoutActions() {
  const { t } = useTranslation();
  const { setMode } = useEditorActions();
  const canUseStarter = useCanUseStarter();
  return (
    <View className="flex-row flex-wrap gap-2">
      {canUseStarter && <StarterButton className="shrink grow px-2" />}
      <Button
        label={t('panels.select.placeItems')}
        onPress={() => setMode('place')}
        className="shrink grow px-2"
      />
    </View>
  );
}

function CheckLayoutRow() {
  const { t } = useTranslation();
  const { openSheet } = useEditorActions();
  const { hasProblem, summary } = useLayoutCheck();
  return (
    <View className="rounded-tile bg-background px-3 py-1">
      <ListRow
        label={t('panels.check.title')}
        description={summary}
        icon={hasProblem ? TriangleAlert : ListChecks}
        tone={hasProblem ? 'warning' : 'primary'}
        hasChevron
        onPress={() => openSheet('checkLayout')}
      />
    </View>
  );
}

export function SelectPanel() {
  const { t } = useTranslation();
  const selectedItem = useEditor(getSelectedItem);
  const count = useEditor((state) => state.document.items.length);
  if (selectedItem) return <Inspector item={selectedItem} />;

  return (
    <SheetScrollView>
      <PanelHeading
        title={t('panels.select.title')}
        figure={count > 0 && <PanelFigure text={t('panels.select.itemCount', { count })} />}
        hint={t(count > 0 ? 'panels.select.hint' : 'panels.select.emptyHint')}
      />
      {count > 0 ? <CheckLayoutRow /> : <EmptyLayoutActions />}
      <ToolSlot name="SelectActions" />
    </SheetScrollView>
  );
}
