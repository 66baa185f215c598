import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '~/components/ui';
import type { PlacedItem } from '~/features/plan';
import { useAnnouncement } from '~/hooks/useScreenReader';
import { useTranslation } from '~/hooks/useTranslation';

import { useEditorPlan, useItems } from '../../../hooks/useEditor';
import { useToolOutput } from '../../../hooks/useToolOutput';
import { formatWarning } from '../../../util/itemDescriptions';
import { checkItems } from '../../../util/layoutWarnings';
import { SheetScrollView } from '../../frame/SheetScrollView';
import { ToolInspectorActions } from '../../tools';
import { WarningBadges } from '../WarningBadges';
import { InspectorHeader } from './InspectorHeader';
import { ItemOptions } from './ItemOptions';
import { RotationControls } from './RotationControls';
import { SizeControls } from './SizeControls';

export function Inspector({ item }: { item: PlacedItem }) {
  const { t } = useTranslation();
  const plan = useEditorPlan();
  const items = useItems();
  const { westernSun } = useToolOutput();
  const warnings = checkItems(plan, items, westernSun ?? [], [item])[0]?.warnings ?? [];
  useAnnouncement(warnings.map((warning) => formatWarning(warning, t)));
  const [isOptionsPage, setIsOptionsPage] = useState(false);

  if (isOptionsPage) {
    return (
      <SheetScrollView
        key="options"
        header={<InspectorHeader item={item} onBack={() => setIsOptionsPage(false)} />}
      >
        <ItemOptions item={item} />
      </SheetScrollView>
    );
  }

  return (
    <SheetScrollView header={<InspectorHeader item={item} />}>
      <SizeControls item={item} />
      <View className="flex-row items-center gap-2">
        <RotationControls item={item} />
        <IconButton
          label={t('panels.inspector.moreOptions')}
          icon={SlidersHorizontal}
          variant="outline"
          onPress={() => setIsOptionsPage(true)}
        />
      </View>
      <WarningBadges warnings={warnings} />
      <ToolInspectorActions item={item} />
    </SheetScrollView>
  );
}
