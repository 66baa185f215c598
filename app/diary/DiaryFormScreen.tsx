import { useState } from 'react';

import { StackScreen } from '~/components/ui';
import { createEntry, DiaryForm, diaryRecordType } from '~/features/diary';
import { planRecordType } from '~/features/plan';
import { useRecord } from '~/hooks/useDatabase';
import { useServices } from '~/hooks/useServices';
import { useToast } from '~/hooks/useToast';
import { useTranslation } from '~/hooks/useTranslation';

import type { StackRouteProps } from '../navigation/routes';
import { MissingRecordScreen } from './MissingRecordScreen';

export function DiaryFormScreen({ navigation, route: { params } }: StackRouteProps<'DiaryForm'>) {
  const { t } = useTranslation();
  const { generateId } = useServices();
  const showToast = useToast();
  const isNew = 'planId' in params;
  const [entryId] = useState(() => (isNew ? generateId() : params.entryId));
  const planRecord = useRecord(planRecordType, isNew ? params.planId : undefined);
  const savedEntry = useRecord(diaryRecordType, entryId);
  const entry = planRecord ? createEntry(planRecord, entryId) : savedEntry;
  if (!entry) return <MissingRecordScreen />;

  function leaveForm() {
    if (isNew) {
      navigation.replace('DiaryEntry', { entryId });
      void showToast({ message: t('diary.form.saved') });
    } else {
      navigation.goBack();
    }
  }

  return (
    <StackScreen title={t(isNew ? 'diary.form.createTitle' : 'diary.form.editTitle')}>
      <DiaryForm entry={entry} onSaved={leaveForm} />
    </StackScreen>
  );
}
