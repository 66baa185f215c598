import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';

import { Button, EmptyState, IconBadge, StackScreen } from '~/components/ui';
import { useTranslation } from '~/hooks/useTranslation';

/** Shown when a screen's diary entry or plan was deleted from a screen above it. */
export function MissingRecordScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StackScreen title={t('common.tabs.diary')}>
      <EmptyState
        illustration={<IconBadge icon={BookOpen} isLarge />}
        title={t('diary.missing.title')}
        message={t('diary.missing.message')}
      >
        <Button label={t('common.close')} variant="secondary" onPress={() => navigation.goBack()} />
      </EmptyState>
    </StackScreen>
  );
}
