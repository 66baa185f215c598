import { useNavigation } from '@react-navigation/native';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import Download from 'lucide-react-native/icons/download';
import FileInput from 'lucide-react-native/icons/file-input';
import Info from 'lucide-react-native/icons/info';
import { ScrollView } from 'react-native';

import { Card, CardTitle, ListRow, TabScreen } from '~/components/ui';
import { ExportBackupRow } from '~/features/backup';
import { PreferencesCard } from '~/features/settings';
import { useTranslation } from '~/hooks/useTranslation';

import { usePickImportFile } from '../actions/usePickImportFile';
import type { TabRouteProps } from '../navigation/routes';

export function SettingsScreen() {
  const navigation = useNavigation<TabRouteProps<'Settings'>['navigation']>();
  const { t } = useTranslation();
  const pickImportFile = usePickImportFile();
  return (
    <TabScreen title={t('common.tabs.settings')}>
      <ScrollView contentContainerClassName="gap-3 px-gutter pb-5 pt-1">
        <PreferencesCard onOpenUnits={() => navigation.navigate('Units')} />
        <Card className="gap-1 pb-3">
          <CardTitle title={t('settings.data')} />
          <ListRow
            icon={FileInput}
            label={t('planFile.import.action')}
            description={t('settings.importPlanHint')}
            onPress={() => pickImportFile('plan')}
          />
          <ExportBackupRow />
          <ListRow
            icon={Download}
            label={t('backup.import.action')}
            description={t('backup.import.description')}
            onPress={() => pickImportFile('backup')}
          />
        </Card>
        <Card className="gap-1 pb-3">
          <CardTitle title={t('settings.help')} />
          <ListRow
            icon={CirclePlay}
            label={t('settings.replayTutorial')}
            description={t('settings.replayTutorialHint')}
            hasChevron
            onPress={() => navigation.navigate('Tutorial')}
          />
          <ListRow
            icon={Info}
            label={t('settings.about.title')}
            description={t('settings.about.hint')}
            hasChevron
            onPress={() => navigation.navigate('About')}
          />
        </Card>
      </ScrollView>
    </TabScreen>
  );
}
