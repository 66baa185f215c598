import { useState } from 'react';

import { Button, DateField, Dialog, Text } from '~/components/ui';
import { getDefaultTripDate, useCopyPlan } from '~/features/plan';
import { useServices } from '~/hooks/useServices';
import { useSubmitLock } from '~/hooks/useSubmitLock';
import { useTranslation } from '~/hooks/useTranslation';

import type { DiaryEntry } from '../model/diaryEntry';

interface ReuseLayoutDialogProps {
  entry: DiaryEntry;
  onCreated: (planId: string) => void;
  onClose: () => void;
}

/** Asks for the new trip's date, then copies the entry's snapshot into a draft plan. */
export function ReuseLayoutDialog({ entry, onCreated, onClose }: ReuseLayoutDialogProps) {
  const { t } = useTranslation();
  const { getNow } = useServices();
  const copyPlan = useCopyPlan();
  const [tripDate, setTripDate] = useState(() => getDefaultTripDate(getNow()));
  const createPlan = useSubmitLock(() => {
    const plan = copyPlan(entry.planSnapshot, { tripDate });
    onClose();
    onCreated(plan.id);
  });

  return (
    <Dialog
      title={t('diary.reuse.action')}
      onClose={onClose}
      footer={<Button label={t('diary.reuse.confirm')} className="flex-1" onPress={createPlan} />}
    >
      <Text color="mutedForeground">{t('diary.reuse.message')}</Text>
      <DateField label={t('plans.form.tripDate')} value={tripDate} onChange={setTripDate} />
    </Dialog>
  );
}
