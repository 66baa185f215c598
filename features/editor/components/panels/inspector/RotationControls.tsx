import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState } from 'react';
import { z } from 'zod';

import { Button } from '~/components/ui';
import type { PlacedItem } from '~/features/plan';
import { useChangeAnnouncement } from '~/hooks/useScreenReader';
import { useTranslation } from '~/hooks/useTranslation';

import { useEditorActions } from '../../../hooks/useEditor';
import { rotationStepDeg } from '../../../util/touchTolerances';
import { NumberDialog } from './NumberDialog';

const typedRotationSchema = z.number().min(0).max(360);

export function RotationControls({ item }: { item: PlacedItem }) {
  const { t } = useTranslation();
  const { updateItem } = useEditorActions();
  const [isTyping, setIsTyping] = useState(false);
  const label = t('panels.inspector.rotation');
  const valueText = `${Math.round(item.rotation)}°`;
  useChangeAnnouncement([valueText]);

  return (
    <>
      <Button
        label={`${rotationStepDeg}°`}
        aria-label={t('panels.inspector.rotateLeft', { angle: rotationStepDeg })}
        icon={RotateCcw}
        variant="secondary"
        disabled={item.locked}
        onPress={() => updateItem(item.id, { rotation: item.rotation - rotationStepDeg })}
        className="flex-1 px-1"
      />
      <Button
        label={valueText}
        aria-label={t('panels.inspector.valueLabel', { label, value: valueText })}
        variant="outline"
        disabled={item.locked}
        onPress={() => setIsTyping(true)}
        className="min-w-16 px-2"
      />
      <Button
        label={`${rotationStepDeg}°`}
        aria-label={t('panels.inspector.rotateRight', { angle: rotationStepDeg })}
        icon={RotateCw}
        variant="secondary"
        disabled={item.locked}
        onPress={() => updateItem(item.id, { rotation: item.rotation + rotationStepDeg })}
        className="flex-1 px-1"
      />
      {isTyping && (
        <NumberDialog
          title={t('panels.inspector.rotationTitle')}
          item={item}
          fields={[{ name: 'rotation', label, unit: '°', schema: typedRotationSchema }]}
          focusedName="rotation"
          onClose={() => setIsTyping(false)}
        />
      )}
    </>
  );
}
