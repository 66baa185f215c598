import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useEditorStore } from './useEditor';

/** Android's back button closes an overlay sheet, then the inspector, and only then the screen. */
export function useAndroidBack(): void {
  const store = useEditorStore();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (Platform.OS !== 'android' || !isFocused) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      const { overlaySheet, mode, selectedItemId } = store.getState();
      if (overlaySheet) return store.actions.closeSheet();
      if (mode === 'select' && selectedItemId) return store.actions.selectItem(null);
      return false;
    });
    return () => subscription.remove();
  }, [store, isFocused]);
}
