import Backpack from 'lucide-react-native/icons/backpack';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';

import { Button, RowBadge, Text } from '~/components/ui';
import { gearRecordType, getGearTemplate, sortByCategoryAndName } from '~/features/gear';
import { useRecords } from '~/hooks/useDatabase';
import { useTranslation } from '~/hooks/useTranslation';

import { useEditorActions } from '../../../hooks/useEditor';
import { useEditorNavigation } from '../../../hooks/useEditorNavigation';
import { TemplateGrid } from './TemplateGrid';

export function GearGrid() {
  const { t, language } = useTranslation();
  const { addItem } = useEditorActions();
  const { openGearForm } = useEditorNavigation();
  const library = useRecords(gearRecordType);
  const templates = sortByCategoryAndName(library, language).map(getGearTemplate);

  return (
    <TemplateGrid
      templates={templates}
      onPress={addItem}
      emptyState={
        <View className="mx-[3px] mt-[3px] flex-row items-center gap-3 rounded-tile bg-background p-3">
          <RowBadge icon={Backpack} />
          <View className="flex-1">
            <Text variant="subheading">{t('panels.place.noGearTitle')}</Text>
            <Text variant="secondary" color="mutedForeground">
              {t('panels.place.noGearMessage')}
            </Text>
          </View>
        </View>
      }
      footer={
        <Button
          label={t('panels.place.addGear')}
          icon={Plus}
          variant={templates.length === 0 ? 'primary' : 'outline'}
          size="small"
          onPress={openGearForm}
          className="mx-[3px] mt-2"
        />
      }
    />
  );
}
