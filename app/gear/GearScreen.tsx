import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { Button, EmptyState, IconButton, TabScreen } from '~/components/ui';
import { GearList, gearRecordType, StarterSetDialog } from '~/features/gear';
import { ItemPreview, SceneIllustration } from '~/features/scene';
import { useCommit } from '~/hooks/useCommit';
import { useRecordsWhileFocused } from '~/hooks/useRecordsWhileFocused';
import { useTranslation } from '~/hooks/useTranslation';
import { putRecord } from '~/lib/storage/recordChange';

import { useDeleteGear } from '../actions/deleteGear';
import type { TabRouteProps } from '../navigation/routes';

export function GearScreen() {
  const navigation = useNavigation<TabRouteProps<'Gear'>['navigation']>();
  const { t } = useTranslation();
  const commit = useCommit();
  const deleteGear = useDeleteGear();
  const [isStarterSetOpen, setIsStarterSetOpen] = useState(false);
  const gearItems = useRecordsWhileFocused(gearRecordType);
  const hasGear = gearItems.length > 0;
  const openStarterSet = () => setIsStarterSetOpen(true);
  const addGear = () => navigation.navigate('GearForm');
  const importGear = () => navigation.navigate('GearImport');

  return (
    <TabScreen
      title={t('common.tabs.gear')}
      badge={hasGear ? t('gear.itemCount', { count: gearItems.length }) : undefined}
      actions={
        hasGear && (
          <>
            <IconButton
              label={t('gearImport.title')}
              icon={Download}
              variant="secondary"
              onPress={importGear}
            />
            <IconButton
              label={t('gear.starter.open')}
              icon={ListPlus}
              variant="secondary"
              onPress={openStarterSet}
            />
          </>
        )
      }
    >
      {hasGear ? (
        <GearList
          gearItems={gearItems}
          renderIcon={(template, sizePx) => <ItemPreview template={template} sizePx={sizePx} />}
          onAdd={addGear}
          onEdit={({ id }) => navigation.navigate('GearForm', { gearId: id })}
          onDelete={deleteGear}
        />
      ) : (
        <EmptyState
          illustration={<SceneIllustration subject="gear" />}
          title={t('gear.empty.title')}
          message={t('gear.empty.message')}
        >
          <Button label={t('gear.add')} icon={Plus} onPress={addGear} />
          <Button
            label={t('gear.starter.open')}
            icon={ListPlus}
            variant="secondary"
            onPress={openStarterSet}
          />
          <Button
            label={t('gearImport.title')}
            icon={Download}
            variant="ghost"
            onPress={importGear}
          />
        </EmptyState>
      )}
      {isStarterSetOpen && (
        <StarterSetDialog
          onAdd={(items) => commit(items.map((item) => putRecord(gearRecordType, item)))}
          onClose={() => setIsStarterSetOpen(false)}
        />
      )}
    </TabScreen>
  );
}
