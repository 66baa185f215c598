import { createContext } from 'react';

import { useRequiredContext } from '~/hooks/useRequiredContext';

/** The screens that the editor leads to. Each opens after pending edits are saved. */
export interface EditorNavigation {
  openPlanForm(): void;
  openGearForm(): void;
  openChecklist(): void;
  openShare(): void;
  openDiaryForm(): void;
  openPlanMenu(): void;
}

export const EditorNavigationContext = createContext<EditorNavigation | null>(null);

export function useEditorNavigation(): EditorNavigation {
  return useRequiredContext(EditorNavigationContext, 'EditorNavigationContext');
}
