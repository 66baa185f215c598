import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useWindowDimensions } from 'react-native';

import { IconButton } from '~/components/ui';
import { useTranslation } from '~/hooks/useTranslation';

import { useEditor, useEditorActions } from '../../hooks/useEditor';
import { useEditorNavigation } from '../../hooks/useEditorNavigation';

/** In a narrower window the plan's name needs the space, and the menu opens the checklist. */
const minChecklistButtonWidthPx = 360;

export function HeaderActions() {
  const { t } = useTranslation();
  const { undo, redo } = useEditorActions();
  const navigate = useEditorNavigation();
  const openChecklist = () => navigate('Checklist');
  const openPlanMenu = () => navigate('PlanMenu');
  const { width } = useWindowDimensions();
  const canUndo = useEditor((state) => state.past.length > 0);
  const canRedo = useEditor((state) => state.future.length > 0);
  return (
    <>
      <IconButton label={t('common.undo')} icon={Undo2} disabled={!canUndo} onPress={undo} />
      <IconButton label={t('editor.redo')} icon={Redo2} disabled={!canRedo} onPress={redo} />
      {width >= minChecklistButtonWidthPx && (
        <IconButton label={t('checklist.title')} icon={ListChecks} onPress={openChecklist} />
      )}
      <IconButton label={t('common.moreActions')} icon={EllipsisVertical} onPress={openPlanMenu} />
    </>
  );
}
