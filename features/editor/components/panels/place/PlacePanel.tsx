import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { SegmentedControl } from '~/components/ui';
import { useChangeAnnouncement } from '~/hooks/useScreenReader';
import { useTranslation } from '~/hooks/useTranslation';
import { itemVariants } from '~/lib/items/itemPresets';
import { getVariantTemplate } from '~/lib/items/itemTemplates';

import { useEditor, useEditorActions } from '../../../hooks/useEditor';
import { StarterButton, useCanUseStarter } from '../starters/StarterButton';
import { GearGrid } from './GearGrid';
import { PaletteGrid } from './PaletteGrid';
import { TemplateGrid } from './TemplateGrid';

const tabs = ['items', 'presets', 'gear'] as const;
/** On a shorter screen the button would hide the tiles. The other two modes still offer it. */
const minStarterWindowHeightPx = 700;
const presetTemplates = itemVariants.map(getVariantTemplate);

export function PlacePanel() {
  const { t } = useTranslation();
  const { addItem } = useEditorActions();
  const canUseStarter = useCanUseStarter();
  const hasStarterSpace = useWindowDimensions().height >= minStarterWindowHeightPx;
  const [tab, setTab] = useState<(typeof tabs)[number]>('items');
  const count = useEditor((state) => state.document.items.length);
  useChangeAnnouncement([t('panels.select.itemCount', { count })]);

  return (
    <>
      <View className="gap-2 px-card pb-2">
        {canUseStarter && hasStarterSpace && <StarterButton size="small" />}
        <SegmentedControl
          label={t('panels.place.source')}
          options={tabs.map((value) => ({ value, label: t(`panels.place.tabs.${value}`) }))}
          value={tab}
          hasInitialFocus
          onChange={setTab}
        />
      </View>
      {tab === 'items' && <PaletteGrid />}
      {tab === 'presets' && <TemplateGrid templates={presetTemplates} onPress={addItem} />}
      {tab === 'gear' && <GearGrid />}
    </>
  );
}
