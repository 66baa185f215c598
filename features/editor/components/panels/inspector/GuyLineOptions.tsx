import Anchor from 'lucide-react-native/icons/anchor';
import { View } from 'react-native';

import { Stepper, SwitchRow, Text } from '~/components/ui';
import { getClearanceWarnings, type PlacedItem } from '~/features/plan';
import { useTranslation } from '~/hooks/useTranslation';
import { isShelter, maxGuyLineMarginM } from '~/lib/items/itemKinds';
import { getTypicalGuyLineMargin } from '~/lib/items/itemTemplates';

import { useEditorActions, useEditorPlan } from '../../../hooks/useEditor';
import { WarningBadges } from '../WarningBadges';

const marginStepM = 0.25;

export function GuyLineOptions({ item }: { item: PlacedItem }) {
  const { t } = useTranslation();
  const { updateItem } = useEditorActions();
  const hasPegsOutside = getClearanceWarnings(useEditorPlan(), [item]).pegsOutsideIds.size > 0;
  const marginM = item.guyLineMarginM;
  // An imported item of any kind may have a margin, which must stay removable.
  if (marginM === undefined && !isShelter(item)) return null;

  function setMargin(guyLineMarginM: number | undefined) {
    updateItem(item.id, { guyLineMarginM });
  }

  return (
    <>
      <SwitchRow
        label={t('panels.inspector.guyLines')}
        icon={Anchor}
        value={marginM !== undefined}
        onChange={(isOn) => setMargin(isOn ? getTypicalGuyLineMargin(item) : undefined)}
      />
      {marginM !== undefined && (
        <View className="flex-row flex-wrap items-center gap-x-2 py-1 pl-8">
          <Text variant="secondary" color="mutedForeground" className="min-w-[35%] flex-1">
            {t('panels.inspector.guyLineMargin')}
          </Text>
          <Stepper
            label={t('panels.inspector.guyLineMargin')}
            value={marginM}
            valueText={`${marginM} ${t('common.units.metres')}`}
            min={marginStepM}
            max={maxGuyLineMarginM}
            step={marginStepM}
            onChange={setMargin}
          />
        </View>
      )}
      {hasPegsOutside && (
        <View className="pb-1 pl-8">
          <WarningBadges warnings={[{ type: 'pegsOutside' }]} />
        </View>
      )}
    </>
  );
}
