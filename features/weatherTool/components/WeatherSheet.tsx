import {
  useEditor,
  useEditorActions,
  useEditorNavigation,
  useEditorPlan,
  useItems,
} from '~/features/editor';
import type { PlanWind } from '~/features/plan';
import { WeatherPanel } from '~/features/weather';
import { useToast } from '~/hooks/useToast';
import { useTranslation } from '~/hooks/useTranslation';

import { useEditorWeather } from '../hooks/useEditorWeather';

export function WeatherSheet() {
  const { t } = useTranslation();
  const plan = useEditorPlan();
  const items = useItems();
  const storedWind = useEditor((state) => state.details.wind);
  const { weather, previewWind, setPreviewWind } = useEditorWeather();
  const { openSheet, updateRecord } = useEditorActions();
  const navigate = useEditorNavigation();
  const showToast = useToast();
  const isWindManual = storedWind?.source === 'manual';

  function storeWind(wind: PlanWind | undefined) {
    setPreviewWind(null);
    updateRecord({ plan: { wind } });
  }

  /** A hand-set wind gives way only to an explicit action, and that can be undone. */
  async function replaceWind(wind: PlanWind | undefined) {
    storeWind(wind);
    if (!isWindManual) return;
    const toast = { message: t('weather.manual.removed'), actionLabel: t('common.undo') };
    if (await showToast(toast)) storeWind(storedWind);
  }

  function chooseWind(wind: PlanWind) {
    if (isWindManual && wind.source !== 'manual') setPreviewWind(wind);
    else storeWind(wind);
  }

  return (
    <WeatherPanel
      plan={plan}
      items={items}
      weather={weather}
      isPreview={previewWind !== null}
      onChooseWind={chooseWind}
      onApplyPreview={() => void replaceWind(plan.wind)}
      onClearWind={() => (previewWind ? setPreviewWind(null) : void replaceWind(undefined))}
      onTurnShelters={() => openSheet('turn')}
      onEditPlan={() => navigate('PlanForm')}
    />
  );
}
