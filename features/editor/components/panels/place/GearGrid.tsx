import Backpack from 'lucide-react-native/icons/backpack';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';

import { Button, IconBadge, Text } from '~/components/ui';
import { getGearTemplate, useGearLibrary } from '~/features/gear';
import { useTranslation } from '~/hooks/useTranslation';

import { useEditorActions } from '../../../hooks/useEditor';
import { useEditorNavigation } from '../../../hooks/useEditorNavigation';
import { TemplateGrid } from './TemplateGrid';

export function GearGrid() {
  const { t } = useTranslation();
  const { addItem } = useEditorActions();
  const { openGearForm } = useEditorNavigation();
  const templates = useGearLibrary().map(getGearTemplate);

  return (
    <TemplateGrid
      templates={templates}
      onPress={addItem}
      emptyState={
        <View className="items-center gap-1 px-6 pt-2">
          <IconBadge icon={Backpack} />
          <Text variant="subheading">{t('panels.place.noGearTitle')}</Text>
          <Text variant="secondary" color="mutedForeground" className="text-center">
            {t('panels.place.noGearMessage')}
          </Text>
        </View>
      }
      footer={
        <Button
          label={t('panels.place.addGear')}
          icon={Plus}
          variant={templates.length === 0 ? 'primary' : 'ghost'}
          size="small"
          onPress={openGearForm}
          className="mt-3 self-center px-5"
        />
      }
    />
  );
}
