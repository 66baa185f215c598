import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useServices } from '~/hooks/useServices';
import { useTranslation } from '~/hooks/useTranslation';

import type { Plan } from '../model/plan';
import {
  createPlanFormSchema,
  fillFromLayout,
  getPlanFormValues,
  type PlanDetails,
  type PlanFormValues,
} from '../util/planForm';

export type PlanFormApi = UseFormReturn<PlanFormValues, unknown, PlanDetails>;

export function usePlanForm(plan: Plan | undefined, layoutPlan?: Plan): PlanFormApi {
  const { t } = useTranslation();
  const { getNow } = useServices();
  const form = useForm({
    resolver: zodResolver(createPlanFormSchema(t)),
    defaultValues: getPlanFormValues(plan, getNow()),
    mode: 'onTouched',
  });
  const { getValues, reset, setValue } = form;

  useEffect(() => {
    if (!layoutPlan) return;
    const values = getValues();
    reset(fillFromLayout(values, layoutPlan), { keepDefaultValues: true });
    // The layout's north applies only to the layout's outline.
    return () => setValue('northBearing', values.northBearing, { shouldDirty: true });
  }, [layoutPlan, getValues, reset, setValue]);

  return form;
}
