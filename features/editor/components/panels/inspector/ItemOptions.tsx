import BringToFront from 'lucide-react-native/icons/bring-to-front';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Magnet from 'lucide-react-native/icons/magnet';
import SendToBack from 'lucide-react-native/icons/send-to-back';
import Sun from 'lucide-react-native/icons/sun';
import { View } from 'react-native';

import { Button, SwitchRow } from '~/components/ui';
import type { PlacedItem } from '~/features/plan';
import { useTranslation } from '~/hooks/useTranslation';

import { useEditor, useEditorActions } from '../../../hooks/useEditor';
import { rotationStepDeg } from '../../../util/touchTolerances';
import { ColorPicker } from './ColorPicker';
import { GuyLineOptions } from './GuyLineOptions';
import { TypePicker } from './TypePicker';

/** The inspector's less frequent settings. */
export function ItemOptions({ item }: { item: PlacedItem }) {
  const { t } = useTranslation();
  const { reorderItem, setRotationSnapped, updateItem } = useEditorActions();
  const isRotationSnapped = useEditor((state) => state.isRotationSnapped);

  return (
    <View className="gap-3">
      <ColorPicker value={item.color} onChange={(color) => updateItem(item.id, { color })} />
      {!item.locked && <TypePicker item={item} />}
      <View>
        <SwitchRow
          label={t('panels.inspector.snapRotation', { angle: rotationStepDeg })}
          description={t('panels.inspector.snapRotationHint')}
          icon={Magnet}
          value={isRotationSnapped}
          onChange={setRotationSnapped}
        />
        <GuyLineOptions item={item} />
        <SwitchRow
          label={t('panels.inspector.castsShadow')}
          icon={Sun}
          value={item.castsShadow}
          onChange={(castsShadow) => updateItem(item.id, { castsShadow })}
        />
        <SwitchRow
          label={t('panels.inspector.lock')}
          icon={LockKeyhole}
          value={item.locked ?? false}
          onChange={(isLocked) => updateItem(item.id, { locked: isLocked || undefined })}
        />
      </View>
      <View className="flex-row gap-2">
        <Button
          label={t('panels.inspector.back')}
          icon={SendToBack}
          variant="outline"
          size="small"
          onPress={() => reorderItem(item.id, 'back')}
          className="flex-1"
        />
        <Button
          label={t('panels.inspector.forward')}
          icon={BringToFront}
          variant="outline"
          size="small"
          onPress={() => reorderItem(item.id, 'forward')}
          className="flex-1"
        />
      </View>
    </View>
  );
}
