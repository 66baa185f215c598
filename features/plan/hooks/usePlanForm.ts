import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useServices } from '~/hooks/useServices';
import { useTranslation } from '~/hooks/useTranslation';

import type { Plan } from '../model/plan';
import {
  createPlanFormSchema,
  getPlanFormValues,
  type PlanDetails,
  type PlanFormValues,
} from '../util/planForm';

export type PlanFormApi = UseFormReturn<PlanFormValues, unknown, PlanDetails>;

export function usePlanForm(plan: Plan | undefined): PlanFormApi {
  const { t } = useTranslation();
  const { getNow } = useServices();
  return useForm({
    resolver: zodResolver(createPlanFormSchema(t)),
    defaultValues: getPlanFormValues(plan, getNow()),
    mode: 'onTouched',
  });
}
