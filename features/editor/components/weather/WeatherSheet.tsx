import { WeatherPanel } from '~/features/weather';
import { useServices } from '~/hooks/useServices';

import { useEditorActions, useEditorPlan, useItems } from '../../hooks/useEditor';
import { useEditorNavigation } from '../../hooks/useEditorNavigation';

export function WeatherSheet() {
  const plan = useEditorPlan();
  const items = useItems();
  const { setWind, updateItems } = useEditorActions();
  const { openPlanForm } = useEditorNavigation();
  const { haptics } = useServices();

  return (
    <WeatherPanel
      plan={plan}
      items={items}
      onWindChange={setWind}
      onRotateItems={(rotations) => {
        if (updateItems(rotations)) haptics.playSuccess();
      }}
      onEditPlan={openPlanForm}
    />
  );
}
