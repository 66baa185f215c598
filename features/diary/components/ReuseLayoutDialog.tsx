import { useState } from 'react';

import { Button, DateField, Dialog, Text } from '~/components/ui';
import { getDefaultTripDate } from '~/features/plan';
import { useServices } from '~/hooks/useServices';
import { useSubmitLock } from '~/hooks/useSubmitLock';
import { useTranslation } from '~/hooks/useTranslation';

interface ReuseLayoutDialogProps {
  /** Creates the plan, and resolves to whether it is stored. */
  onConfirm: (tripDate: string) => Promise<boolean>;
  onClose: () => void;
}

/** Asks for the new trip's date. */
export function ReuseLayoutDialog({ onConfirm, onClose }: ReuseLayoutDialogProps) {
  const { t } = useTranslation();
  const { getNow } = useServices();
  const [tripDate, setTripDate] = useState(() => getDefaultTripDate(getNow()));
  const createPlan = useSubmitLock(() => onConfirm(tripDate));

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
