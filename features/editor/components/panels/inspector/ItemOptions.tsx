import Anchor from 'lucide-react-native/icons/anchor';
import BringToFront from 'lucide-react-native/icons/bring-to-front';
import Group from 'lucide-react-native/icons/group';
import ListChecks from 'lucide-react-native/icons/list-checks';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Magnet from 'lucide-react-native/icons/magnet';
import Pencil from 'lucide-react-native/icons/pencil';
import SendToBack from 'lucide-react-native/icons/send-to-back';
import Sun from 'lucide-react-native/icons/sun';
import { useState } from 'react';
import { View } from 'react-native';

import { Stepper, SwitchRow, Text } from '~/components/ui';
import { LabelDialog, OwnerPicker, SaveToGearButton, TypePicker } from '~/features/itemControls';
import type { PlacedItem } from '~/features/plan';
import { useFormatter } from '~/hooks/useFormatter';
import { maxGuyLineMarginM } from '~/lib/items/itemKinds';
import { getTypicalGuyLineMargin } from '~/lib/items/itemTemplates';
import { getItemTraits, hasHeight } from '~/lib/items/itemTraits';

import { useEditor, useEditorActions } from '../../../hooks/useEditor';
import { rotationStepDeg } from '../../../util/touchTolerances';
import { SheetButton, SheetButtonRow } from '../../frame/SheetButton';

const marginStepM = 0.25;

/** The inspector's less frequent settings. */
export function ItemOptions({ item }: { item: PlacedItem }) {
  const { t, formatLength } = useFormatter();
  const { openSheet, reorderItem, setCarryingContents, setRotationSnapped, updateItem } =
    useEditorActions();
  const isRotationSnapped = useEditor((state) => state.isRotationSnapped);
  const isCarryingContents = useEditor((state) => state.isCarryingContents);
  const households = useEditor((state) => state.details.households);
  const [isRenaming, setIsRenaming] = useState(false);
  const { isLivingArea, isNote, isRoof, isShelter } = getItemTraits(item);
  const marginM = item.guyLineMarginM;
  const update = (changes: Partial<PlacedItem>) => updateItem(item.id, changes);

  return (
    <>
      <SheetButtonRow>
        <SheetButton
          label={t(isNote ? 'panels.inspector.editText' : 'panels.inspector.rename')}
          icon={Pencil}
          onPress={() => setIsRenaming(true)}
        />
        <SheetButton
          label={t('panels.check.title')}
          icon={ListChecks}
          onPress={() => openSheet('checkLayout')}
        />
      </SheetButtonRow>
      {isRenaming && (
        <LabelDialog item={item} onChange={updateItem} onClose={() => setIsRenaming(false)} />
      )}
      <OwnerPicker item={item} households={households} onChange={updateItem} />
      {!item.locked && <TypePicker item={item} onChange={updateItem} />}
      <View>
        <SwitchRow
          label={t('panels.inspector.lock')}
          icon={LockKeyhole}
          value={item.locked ?? false}
          onChange={(isLocked) => update({ locked: isLocked || undefined })}
        />
        {(isLivingArea || isRoof) && (
          <SwitchRow
            label={t('panels.inspector.carryContents')}
            icon={Group}
            value={isCarryingContents}
            onChange={setCarryingContents}
          />
        )}
        {/* An imported item of any kind may have a margin, which must stay removable. */}
        {(isShelter || marginM !== undefined) && (
          <SwitchRow
            label={t('panels.inspector.guyLines')}
            icon={Anchor}
            value={marginM !== undefined}
            onChange={(isOn) =>
              update({ guyLineMarginM: isOn ? getTypicalGuyLineMargin(item) : undefined })
            }
          />
        )}
        {marginM !== undefined && (
          <View className="flex-row flex-wrap items-center gap-x-2 py-1 pl-8">
            <Text variant="secondary" color="mutedForeground" className="min-w-[35%] flex-1">
              {t('panels.inspector.guyLineMargin')}
            </Text>
            <Stepper
              label={t('panels.inspector.guyLineMargin')}
              value={marginM}
              valueText={formatLength(marginM)}
              min={marginStepM}
              max={maxGuyLineMarginM}
              step={marginStepM}
              onChange={(guyLineMarginM) => update({ guyLineMarginM })}
            />
          </View>
        )}
        {hasHeight(item) && (
          <SwitchRow
            label={t('panels.inspector.castsShadow')}
            icon={Sun}
            value={item.castsShadow}
            onChange={(castsShadow) => update({ castsShadow })}
          />
        )}
        <SwitchRow
          label={t('panels.inspector.snapRotation', { angle: rotationStepDeg })}
          icon={Magnet}
          value={isRotationSnapped}
          onChange={setRotationSnapped}
        />
      </View>
      <SheetButtonRow>
        {(['back', 'forward'] as const).map((direction) => (
          <SheetButton
            key={direction}
            label={t(`panels.inspector.${direction}`)}
            icon={direction === 'back' ? SendToBack : BringToFront}
            variant="outline"
            onPress={() => reorderItem(item.id, direction)}
          />
        ))}
      </SheetButtonRow>
      <SaveToGearButton item={item} onChange={updateItem} />
    </>
  );
}
