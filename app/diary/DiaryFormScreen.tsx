import BookOpen from 'lucide-react-native/icons/book-open';
import { useState } from 'react';

import { Button, EmptyState, IconBadge, StackScreen } from '~/components/ui';
import { createEntry, DiaryForm, diaryRecordType, findTripEntry } from '~/features/diary';
import { OpenOutlineNotice, planRecordType, type PlanRecord } from '~/features/plan';
import { usePlanWeather } from '~/features/weather';
import { useCollection, useRecord } from '~/hooks/useDatabase';
import { useServices } from '~/hooks/useServices';
import { useToast } from '~/hooks/useToast';
import { useTranslation } from '~/hooks/useTranslation';

import type { StackRouteProps } from '../navigation/routes';
import { MissingRecordScreen } from './MissingRecordScreen';

interface NewEntryFormProps {
  planRecord: PlanRecord;
  onOpenEntry: (entryId: string) => void;
}

/** For a trip that has an entry already, it first offers to open that entry. */
function NewEntryForm({ planRecord, onOpenEntry }: NewEntryFormProps) {
  const { t } = useTranslation();
  const { generateId } = useServices();
  const showToast = useToast();
  const diary = useCollection(diaryRecordType);
  const { plan } = planRecord;
  const { currentWind } = usePlanWeather(plan);
  const [entryId] = useState(generateId);
  const [existingEntry, setExistingEntry] = useState(() => findTripEntry(diary.getAll(), plan));

  function showSavedEntry() {
    onOpenEntry(entryId);
    void showToast({ message: t('diary.form.saved') });
  }

  if (existingEntry) {
    return (
      <EmptyState
        illustration={<IconBadge icon={BookOpen} isLarge />}
        title={t('diary.existing.title')}
        message={t('diary.existing.message')}
      >
        <Button label={t('diary.existing.open')} onPress={() => onOpenEntry(existingEntry.id)} />
        <Button
          label={t('diary.existing.saveAnother')}
          variant="ghost"
          onPress={() => setExistingEntry(undefined)}
        />
      </EmptyState>
    );
  }
  const snapshot = {
    ...planRecord,
    plan: currentWind ? { ...plan, wind: currentWind.wind } : plan,
  };
  return <DiaryForm entry={createEntry(snapshot, entryId)} onSaved={showSavedEntry} />;
}

export function DiaryFormScreen({ navigation, route: { params } }: StackRouteProps<'DiaryForm'>) {
  const { t } = useTranslation();
  const planRecord = useRecord(planRecordType, 'planId' in params ? params.planId : undefined);
  const entry = useRecord(diaryRecordType, 'entryId' in params ? params.entryId : undefined);

  if (planRecord) {
    return (
      <StackScreen title={t('diary.form.createTitle')}>
        <OpenOutlineNotice record={planRecord} />
        <NewEntryForm
          planRecord={planRecord}
          onOpenEntry={(entryId) => navigation.replace('DiaryEntry', { entryId })}
        />
      </StackScreen>
    );
  }
  if (!entry) return <MissingRecordScreen />;
  return (
    <StackScreen title={t('diary.form.editTitle')}>
      <DiaryForm entry={entry} onSaved={() => navigation.goBack()} />
    </StackScreen>
  );
}
