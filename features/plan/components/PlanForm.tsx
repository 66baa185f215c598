import type { ReactNode } from 'react';
import { useController, useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { FormDateField, FormTextField } from '~/components/form';
import { AdaptiveRow, Button, Card, ScrollBody, Stepper, Text } from '~/components/ui';
import { useDiscardGuard } from '~/hooks/useDiscardGuard';
import { useSubmitLock } from '~/hooks/useSubmitLock';
import { useTranslation } from '~/hooks/useTranslation';
import { formatDate } from '~/lib/format';
import { getDepartureDate } from '~/lib/stay';

import { usePlanForm, type PlanFormApi } from '../hooks/usePlanForm';
import { maxNightCount, type Plan } from '../model/plan';
import { parseAxisField, type PlanDetails } from '../util/planForm';
import { LocationCard } from './LocationCard';
import { PositionDetails } from './PositionDetails';

type SiteField = 'siteName' | 'location';
type RenderSiteNote = (
  site: Pick<Plan, 'siteName' | 'lat' | 'lon' | 'isLocationApproximate' | 'tripDate'>,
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
  const [siteName, tripDate, latText, lonText, isLocationApproximate] = useWatch({
    control,
    name: ['siteName', 'tripDate', 'lat', 'lon', 'isLocationApproximate'],
  });
  return renderSiteNote(
    {
      siteName,
      tripDate,
      lat: parseAxisField(latText, 'lat'),
      lon: parseAxisField(lonText, 'lon'),
      isLocationApproximate,
    },
    field,
  );
}

function NightsRow({ control }: Pick<PlanFormApi, 'control'>) {
  const { t, language } = useTranslation();
  const tripDate = useWatch({ control, name: 'tripDate' });
  const { field } = useController({ control, name: 'nightCount' });
  const label = t('plans.form.nights');
  const departureDate = getDepartureDate({ tripDate, nightCount: field.value });
  const date = formatDate(departureDate, language).replaceAll(' ', '\u00a0');
  return (
    <View className="flex-row pl-1">
      <AdaptiveRow
        trailing={
          <Stepper
            label={label}
            value={field.value}
            min={0}
            max={maxNightCount}
            onChange={field.onChange}
          />
        }
      >
        <Text className="font-medium">{label}</Text>
        <Text variant="secondary" color="mutedForeground">
          {field.value === 0 ? t('plans.form.dayTrip') : t('plans.form.until', { date })}
        </Text>
      </AdaptiveRow>
    </View>
  );
}

interface PlanFormProps {
  /** Undefined for a new plan. */
  plan: Plan | undefined;
  /** The plan whose layout the saved plan reuses. It fills the fields that are still blank. */
  layoutPlan: Plan | undefined;
  /** Shown above the Save button. */
  footerNote: ReactNode;
  /** The plans whose sites the location search offers, most recent first. */
  earlierPlans: readonly Plan[];
  /** Shown below each field that identifies a site, for the site as entered so far. */
  renderSiteNote: RenderSiteNote;
  /** Resolves to the stored plan, or to null after a failed write. */
  onSave: (details: PlanDetails) => Promise<Plan | null>;
  /** Called at most once. It must leave the screen. */
  onSaved: (planId: string) => void;
}

export function PlanForm({
  plan,
  layoutPlan,
  footerNote,
  earlierPlans,
  renderSiteNote,
  onSave,
  onSaved,
}: PlanFormProps) {
  const { t } = useTranslation();
  const form = usePlanForm(plan, layoutPlan);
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
      footer={
        <>
          {footerNote}
          <Button label={t('common.save')} onPress={() => handleSubmit(saveDetails)()} />
        </>
      }
    >
      {/* First, so that its results fit above the keyboard. */}
      <LocationCard
        form={form}
        earlierPlans={earlierPlans}
        footer={<SiteNote control={control} field="location" renderSiteNote={renderSiteNote} />}
      />
      <Card className="gap-3">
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
        <NightsRow control={control} />
      </Card>
      <PositionDetails form={form} />
    </ScrollBody>
  );
}
