import { useState } from 'react';

import { Editor, type EditorTool } from '~/features/editor';
import { ArrivalReportContext, arrivalTool } from '~/features/hereNow';
import { suggestionTool } from '~/features/suggestionTool';
import { sunTool } from '~/features/sunTool';
import { traceTool } from '~/features/traceTool';
import { weatherTool } from '~/features/weatherTool';

import type { StackRouteProps } from '../navigation/routes';
import { groupTool } from './groupTool';
import { PlanMenu } from './PlanMenu';

const tools: EditorTool[] = [
  traceTool,
  sunTool,
  weatherTool,
  suggestionTool,
  groupTool,
  arrivalTool,
];

function PlanEditor({ navigation, route }: StackRouteProps<'Editor'>) {
  const { planId } = route.params;
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <ArrivalReportContext value={route.params.arrival}>
      <Editor
        planId={planId}
        initialSheetId={route.params.sheetId}
        tools={tools}
        onNavigate={(destination) => {
          if (destination === 'PlanMenu') setIsMenuOpen(true);
          else if (destination === 'GearForm') navigation.navigate(destination);
          else navigation.navigate(destination, { planId });
        }}
      />
      {isMenuOpen && (
        <PlanMenu
          planId={planId}
          onClose={() => setIsMenuOpen(false)}
          onDuplicate={(copyId) => navigation.replace('Editor', { planId: copyId })}
          onDelete={navigation.goBack}
        />
      )}
    </ArrivalReportContext>
  );
}

/** Navigating here from another plan's editor only changes `planId`, which needs a new store. */
export function EditorScreen(props: StackRouteProps<'Editor'>) {
  return <PlanEditor key={props.route.params.planId} {...props} />;
}
