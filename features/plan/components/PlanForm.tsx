import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { FormDateField, FormTextField } from '~/components/form';
import { Button, Card, CardTitle, ScrollBody } from '~/components/ui';
import { useDiscardGuard } from '~/hooks/useDiscardGuard';
import { useSubmitLock } from '~/hooks/useSubmitLock';
import { useTranslation } from '~/hooks/useTranslation';

import { usePlanForm, type PlanFormApi } from '../hooks/usePlanForm';
import type { Plan } from '../model/plan';
import { parseAxisField, type PlanDetails } from '../util/planForm';
import { LocationCard } from './LocationCard';
import { NorthCard } from './NorthCard';

type SiteField = 'siteName' | 'location';
type RenderSiteNote = (
  site: Pick<Plan, 'siteName' | 'lat' | 'lon' | 'tripDate'>,
  field: SiteField,
) => ReactNode;

/** Its own component, so that a keystroke does not render the whole form. */
function SiteNote({
  control,
  field,
  renderSiteNote,
}: {
  field: SiteField;
  control: PlanFormApi['control'];
  renderSiteNote: RenderSiteNote;
}) {
  const [siteName, tripDate, latText, lonText] = useWatch({
    control,
    name: ['siteName', 'tripDate', 'lat', 'lon'],
  });
  return renderSiteNote(
    {
      siteName,
      tripDate,
      lat: parseAxisField(latText, 'lat'),
      lon: parseAxisField(lonText, 'lon'),
    },
    field,
  );
}

interface PlanFormProps {
  /** Undefined for a new plan. */
  plan: Plan | undefined;
  /** Shown below each field that identifies a site, for the site as entered so far. */
  renderSiteNote: RenderSiteNote;
  /** Resolves to the stored plan, or to null after a failed write. */
  onSave: (details: PlanDetails) => Promise<Plan | null>;
  /** Called at most once. It must leave the screen. */
  onSaved: (planId: string) => void;
}

export function PlanForm({ plan, renderSiteNote, onSave, onSaved }: PlanFormProps) {
  const { t } = useTranslation();
  const form = usePlanForm(plan);
  const { control, handleSubmit, setFocus } = form;
  const markSaved = useDiscardGuard(useFormState({ control }).isDirty);
  const saveDetails = useSubmitLock(async (details: PlanDetails) => {
    const savedPlan = await onSave(details);
    if (!savedPlan) return false;
    markSaved();
    onSaved(savedPlan.id);
    return true;
  });

  return (
    <ScrollBody
      footer={<Button label={t('common.save')} onPress={() => handleSubmit(saveDetails)()} />}
    >
      <Card className="gap-3">
        <CardTitle title={t('plans.form.trip')} />
        <FormTextField
          control={control}
          name="name"
          label={t('plans.form.name')}
          placeholder={t('plans.form.namePlaceholder')}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('siteName')}
        />
        <FormTextField
          control={control}
          name="siteName"
          label={t('plans.form.siteName')}
          placeholder={t('plans.form.siteNamePlaceholder')}
          returnKeyType="done"
        />
        <SiteNote control={control} field="siteName" renderSiteNote={renderSiteNote} />
        <FormDateField control={control} name="tripDate" label={t('plans.form.tripDate')} />
      </Card>
      <LocationCard
        form={form}
        footer={<SiteNote control={control} field="location" renderSiteNote={renderSiteNote} />}
      />
      <NorthCard form={form} />
    </ScrollBody>
  );
}
