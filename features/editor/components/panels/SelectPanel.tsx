import ListChecks from 'lucide-react-native/icons/list-checks';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Text } from '~/components/ui';
import { useTranslation } from '~/hooks/useTranslation';

import { useEditor, useEditorActions } from '../../hooks/useEditor';
import { getSelectedItem } from '../../util/selectors';
import { SheetButton, sheetButtonClasses, SheetButtonRow } from '../frame/SheetButton';
import { SheetScrollView } from '../frame/SheetScrollView';
import { ToolSlot } from '../tools';
import { Inspector } from './inspector/Inspector';
import { PanelHeading } from './PanelHeading';
import { StarterButton, useCanUseStarter } from './StarterButton';
import { useLayoutCheck } from './useLayoutCheck';

function EmptyLayout() {
  const { t } = useTranslation();
  const canUseStarter = useCanUseStarter();
  return (
    <SheetScrollView>
      <PanelHeading title={t('panels.select.title')} hint={t('panels.select.emptyHint')} />
      <SheetButtonRow>
        {canUseStarter && <StarterButton className={sheetButtonClasses} />}
        <ToolSlot name="SelectActions" />
      </SheetButtonRow>
    </SheetScrollView>
  );
}

function LayoutOverview({ itemCount }: { itemCount: number }) {
  const { t } = useTranslation();
  const { openSheet } = useEditorActions();
  const { hasProblem, summary } = useLayoutCheck();
  return (
    <SheetScrollView>
      <PanelHeading
        title={t('panels.select.itemCount', { count: itemCount })}
        figure={
          <Text
            variant="secondary"
            color={hasProblem ? 'warning' : 'mutedForeground'}
            className="shrink font-semibold"
          >
            {summary}
          </Text>
        }
        hint={t('panels.select.hint')}
      />
      <SheetButtonRow>
        <SheetButton
          label={t('panels.check.title')}
          accessibilityHint={summary}
          icon={hasProblem ? TriangleAlert : ListChecks}
          onPress={() => openSheet('checkLayout')}
        />
        <ToolSlot name="SelectActions" />
      </SheetButtonRow>
    </SheetScrollView>
  );
}

export function SelectPanel() {
  const selectedItem = useEditor(getSelectedItem);
  const itemCount = useEditor((state) => state.document.items.length);
  if (selectedItem) return <Inspector item={selectedItem} />;
  return itemCount > 0 ? <LayoutOverview itemCount={itemCount} /> : <EmptyLayout />;
}
