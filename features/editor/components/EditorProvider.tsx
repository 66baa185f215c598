import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { planRecordType } from '~/features/plan';
import { useAppStateChange } from '~/hooks/useAppStateChange';
import { useDatabase } from '~/hooks/useDatabase';
import { useServices } from '~/hooks/useServices';

import { EditorStoreContext } from '../hooks/useEditor';
import { EditorNavigationContext, type EditorDestination } from '../hooks/useEditorNavigation';
import { createAutosave } from '../store/autosave';
import { createEditorStore } from '../store/editorStore';
import { playHaptics } from '../store/playHaptics';
import { createEditorState } from '../util/recordSync';
import { EditorToolsContext, type EditorTool } from './tools';

/** The fraction of the window height above the sheet, assumed until the first layout measures it. */
const estimatedVisibleFraction = 0.55;

export interface EditorProviderProps {
  /** Its record is read on mount. Later changes reach the store through the autosave. */
  planId: string;
  /** The id of a tool's sheet to open at first. */
  initialSheetId?: string;
  tools: readonly EditorTool[];
  onNavigate: (destination: EditorDestination) => void;
  children: ReactNode;
}

export function EditorProvider({
  planId,
  initialSheetId,
  tools,
  onNavigate,
  children,
}: EditorProviderProps) {
  const { generateId, getNow, haptics } = useServices();
  const database = useDatabase();
  const { width, height } = useWindowDimensions();
  const [{ store, autosave }] = useState(() => {
    const record = database.getCollection(planRecordType).get(planId);
    if (!record) throw new Error(`No plan has planId ${planId}`);
    const visibleSize = { width, height: height * estimatedVisibleFraction };
    const store = createEditorStore(createEditorState(record, visibleSize), generateId);
    if (initialSheetId) store.actions.openSheet(initialSheetId);
    return { store, autosave: createAutosave(store, database, getNow) };
  });

  useEffect(() => autosave.start(), [autosave]);

  // Covers leaving by a route that the editor did not start, such as an incoming plan file.
  useFocusEffect(useCallback(() => autosave.flush, [autosave]));

  useEffect(
    () => store.subscribe((state, previousState) => playHaptics(haptics, state, previousState)),
    [store, haptics],
  );

  useAppStateChange((isActive) => {
    if (isActive) return;
    store.actions.cancelGesture();
    autosave.flush();
  });

  function navigate(destination: EditorDestination) {
    if (destination === 'Share' || destination === 'DiaryForm') store.actions.closeOutlineIfValid();
    autosave.flush();
    onNavigate(destination);
  }

  return (
    <EditorStoreContext value={store}>
      <EditorNavigationContext value={navigate}>
        <EditorToolsContext value={tools}>{children}</EditorToolsContext>
      </EditorNavigationContext>
    </EditorStoreContext>
  );
}
