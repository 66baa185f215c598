import BookPlus from 'lucide-react-native/icons/book-plus';
import CloudSunRain from 'lucide-react-native/icons/cloud-sun-rain';
import Share2 from 'lucide-react-native/icons/share-2';
import Sun from 'lucide-react-native/icons/sun';

import { BottomBar } from '~/components/ui';
import { useTranslation } from '~/hooks/useTranslation';

import { useEditor, useEditorActions } from '../../hooks/useEditor';
import { useEditorNavigation } from '../../hooks/useEditorNavigation';
import type { OverlaySheet } from '../../model/editorState';

export function EditorToolbar() {
  const { t } = useTranslation();
  const { openSheet, closeSheet } = useEditorActions();
  const { openShare, openDiaryForm } = useEditorNavigation();
  const overlaySheet = useEditor((state) => state.overlaySheet);

  function getToggleProps(sheet: OverlaySheet) {
    const isActive = (overlaySheet === 'shadeMap' ? 'sun' : overlaySheet) === sheet;
    return { isActive, onPress: () => (isActive ? closeSheet() : openSheet(sheet)) };
  }

  return (
    <BottomBar
      variant="toolbar"
      buttons={[
        { label: t('editor.toolbar.sun'), icon: Sun, ...getToggleProps('sun') },
        { label: t('editor.toolbar.weather'), icon: CloudSunRain, ...getToggleProps('weather') },
        { label: t('common.share'), icon: Share2, onPress: openShare },
        { label: t('editor.toolbar.saveToDiary'), icon: BookPlus, onPress: openDiaryForm },
      ]}
    />
  );
}
