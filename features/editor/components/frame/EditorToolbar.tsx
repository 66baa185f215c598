import BookPlus from 'lucide-react-native/icons/book-plus';
import Share2 from 'lucide-react-native/icons/share-2';

import { BottomBar } from '~/components/ui';
import { useTranslation } from '~/hooks/useTranslation';

import { useEditor, useEditorActions } from '../../hooks/useEditor';
import { useEditorNavigation } from '../../hooks/useEditorNavigation';
import { useTools } from '../tools';

export function EditorToolbar() {
  const { t } = useTranslation();
  const { openSheet, closeSheet } = useEditorActions();
  const navigate = useEditorNavigation();
  const overlaySheet = useEditor((state) => state.overlaySheet);

  const toolButtons = useTools().flatMap(({ toolbarEntry, sheets }) => {
    if (!toolbarEntry) return [];
    const { label, icon, sheetId } = toolbarEntry;
    const isActive = overlaySheet !== null && overlaySheet in sheets;
    const onPress = () => (isActive ? closeSheet() : openSheet(sheetId));
    return [{ label: t(label), icon, isActive, onPress }];
  });

  return (
    <BottomBar
      variant="toolbar"
      buttons={[
        ...toolButtons,
        { label: t('common.share'), icon: Share2, onPress: () => navigate('Share') },
        {
          label: t('editor.toolbar.saveToDiary'),
          icon: BookPlus,
          onPress: () => navigate('DiaryForm'),
        },
      ]}
    />
  );
}
