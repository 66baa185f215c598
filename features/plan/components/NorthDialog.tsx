import { FormDialog } from '~/components/form';
import { Text } from '~/components/ui';
import { useTranslation } from '~/hooks/useTranslation';
import { parseNumber } from '~/lib/input/parseNumber';

import { usePlanForm } from '../hooks/usePlanForm';
import type { Plan } from '../model/plan';
import { NorthControls } from './NorthCard';

interface NorthDialogProps {
  plan: Plan;
  onSave: (northBearing: number) => void;
  onClose: () => void;
}

/** The plan form's north controls on their own. */
export function NorthDialog({ plan, onSave, onClose }: NorthDialogProps) {
  const { t } = useTranslation();
  const form = usePlanForm(plan);

  async function submitNorth() {
    if (!(await form.trigger('northBearing'))) return;
    onSave(parseNumber(form.getValues('northBearing')) ?? 0);
    onClose();
  }

  return (
    <FormDialog
      title={t('plans.north.title')}
      control={form.control}
      onSubmit={() => void submitNorth()}
      onClose={onClose}
    >
      <Text variant="secondary" color="mutedForeground">
        {t('plans.north.purpose')}
      </Text>
      <NorthControls form={form} />
    </FormDialog>
  );
}
