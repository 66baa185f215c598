import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useEffect, useRef } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Button, IconButton, Text } from '~/components/ui';
import { useTranslation } from '~/hooks/useTranslation';
import { roundTo } from '~/lib/math';

import { useEditorActions } from '../../../hooks/useEditor';
import { formatPosition, formatWarning } from '../../../util/itemDescriptions';
import type { ItemCheck } from '../../../util/layoutWarnings';
import { rotationStepDeg } from '../../../util/touchTolerances';

const moveStepM = 0.5;

/** Speaks `text` each time that it changes. A live region would be silent on iOS. */
function useChangeAnnouncement(text: string) {
  const previousTextRef = useRef(text);
  useEffect(() => {
    if (text !== previousTextRef.current) AccessibilityInfo.announceForAccessibility(text);
    previousTextRef.current = text;
  }, [text]);
}

/** Moves and rotates an item without a drag, for screen readers and for exact adjustments. */
export function NudgeControls({ check: { item, warnings } }: { check: ItemCheck }) {
  const { t } = useTranslation();
  const { closeSheet, updateItem } = useEditorActions();
  const { x, y, rotation } = item;
  const position = formatPosition(item, t);
  useChangeAnnouncement(
    [position, ...warnings.map((warning) => formatWarning(warning, t))].join(', '),
  );

  const angle = rotationStepDeg;
  const nudges = [
    { label: t('panels.check.move.left'), icon: ArrowLeft, x: roundTo(x - moveStepM, 3) },
    { label: t('panels.check.move.up'), icon: ArrowUp, y: roundTo(y - moveStepM, 3) },
    { label: t('panels.check.move.down'), icon: ArrowDown, y: roundTo(y + moveStepM, 3) },
    { label: t('panels.check.move.right'), icon: ArrowRight, x: roundTo(x + moveStepM, 3) },
    {
      label: t('panels.inspector.rotateLeft', { angle }),
      icon: RotateCcw,
      rotation: rotation - angle,
    },
    {
      label: t('panels.inspector.rotateRight', { angle }),
      icon: RotateCw,
      rotation: rotation + angle,
    },
  ];

  return (
    <View className="pt-1">
      <View className="flex-row justify-between">
        {nudges.map(({ label, icon, ...changes }) => (
          <IconButton
            key={label}
            label={label}
            icon={icon}
            variant="secondary"
            disabled={item.locked}
            onPress={() => updateItem(item.id, changes)}
          />
        ))}
      </View>
      <View className="flex-row items-center gap-2 pl-1">
        <Text variant="secondary" color="mutedForeground" isTabular className="flex-1">
          {item.locked ? t('panels.inspector.locked') : position}
        </Text>
        <Button label={t('common.edit')} variant="ghost" size="small" onPress={closeSheet} />
      </View>
    </View>
  );
}
