import { createContext } from 'react';

import { useRequiredContext } from '~/hooks/useRequiredContext';

export type EditorDestination =
  'PlanForm' | 'GearForm' | 'Checklist' | 'Share' | 'DiaryForm' | 'PlanMenu';

type Navigate = (destination: EditorDestination) => void;

export const EditorNavigationContext = createContext<Navigate | null>(null);

/** Returns a function that saves pending edits and then opens a destination. */
export function useEditorNavigation(): Navigate {
  return useRequiredContext(EditorNavigationContext, 'EditorNavigationContext');
}
