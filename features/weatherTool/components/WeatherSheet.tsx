import { useEditorActions, useEditorNavigation, useEditorPlan, useItems } from '~/features/editor';
import { WeatherPanel } from '~/features/weather';
import { useServices } from '~/hooks/useServices';

export function WeatherSheet() {
  const plan = useEditorPlan();
  const items = useItems();
  const { updateItems, updateRecord } = useEditorActions();
  const { openPlanForm } = useEditorNavigation();
  const { haptics } = useServices();

  return (
    <WeatherPanel
      plan={plan}
      items={items}
      onWindChange={(wind) => updateRecord({ plan: { wind } })}
      onRotateItems={(rotations) => {
        if (updateItems(rotations)) haptics.playSuccess();
      }}
      onEditPlan={openPlanForm}
    />
  );
}
