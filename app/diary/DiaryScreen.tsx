import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { FlatList, View } from 'react-native';

import { Button, EmptyState, IconBadge, SearchField, TabScreen } from '~/components/ui';
import { DiaryCard, diaryRecordType, searchEntries } from '~/features/diary';
import { SceneIllustration } from '~/features/scene';
import { useRecords } from '~/hooks/useDatabase';
import { useFormatter } from '~/hooks/useFormatter';
import { useToday } from '~/hooks/useToday';

import type { TabRouteProps } from '../navigation/routes';

export function DiaryScreen() {
  const formatter = useFormatter();
  const { t } = formatter;
  const navigation = useNavigation<TabRouteProps<'Diary'>['navigation']>();
  const entries = useRecords(diaryRecordType);
  const today = useToday();
  const [query, setQuery] = useState('');
  const visibleEntries = searchEntries(entries, query, formatter);

  function openEntry(entryId: string) {
    navigation.navigate('DiaryEntry', { entryId });
  }

  if (entries.length === 0) {
    return (
      <TabScreen title={t('common.tabs.diary')}>
        <EmptyState
          illustration={<SceneIllustration subject="diary" />}
          title={t('diary.empty.title')}
          message={t('diary.empty.message')}
        >
          <Button label={t('diary.empty.action')} onPress={() => navigation.navigate('Plans')} />
        </EmptyState>
      </TabScreen>
    );
  }

  return (
    <TabScreen
      title={t('common.tabs.diary')}
      badge={t('diary.count', { count: visibleEntries.length })}
    >
      <View className="px-gutter pb-3">
        <SearchField label={t('diary.search')} value={query} onChange={setQuery} />
      </View>
      {visibleEntries.length === 0 ? (
        <EmptyState
          illustration={<IconBadge icon={SearchX} isLarge />}
          title={t('diary.noMatch.title')}
          message={t('diary.noMatch.message')}
        >
          <Button
            label={t('diary.noMatch.action')}
            variant="secondary"
            onPress={() => setQuery('')}
          />
        </EmptyState>
      ) : (
        <FlatList
          data={visibleEntries}
          keyExtractor={(entry) => entry.id}
          renderItem={({ item }) => <DiaryCard entry={item} today={today} onOpen={openEntry} />}
          initialNumToRender={7}
          maxToRenderPerBatch={4}
          windowSize={5}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-3 px-gutter pb-5"
        />
      )}
    </TabScreen>
  );
}
