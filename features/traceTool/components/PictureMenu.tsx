import Blend from 'lucide-react-native/icons/blend';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Move from 'lucide-react-native/icons/move';
import Ruler from 'lucide-react-native/icons/ruler';
import Trash from 'lucide-react-native/icons/trash-2';

import { ActionMenu } from '~/components/ui';
import { useEditorActions } from '~/features/editor';
import { tracingVisibilities, type Tracing } from '~/features/plan';
import { useConfirm } from '~/hooks/useConfirm';
import { useTranslation } from '~/hooks/useTranslation';

import { useTracing } from '../hooks/useTracing';
import { useTracingStorage } from '../hooks/useTracingStorage';

const visibilityIcons = { hidden: EyeOff, faded: Blend, full: Eye };

export function PictureMenu({ tracing }: { tracing: Tracing }) {
  const { t } = useTranslation();
  const { updateRecord } = useEditorActions();
  const { setDialog } = useTracing();
  const { saveTracing } = useTracingStorage();
  const confirm = useConfirm();

  async function confirmRemoval() {
    const isConfirmed = await confirm({
      title: t('tracing.removal.title'),
      message: t('tracing.removal.message'),
      confirmLabel: t('tracing.removal.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await saveTracing(undefined);
  }

  const visibilityActions = tracingVisibilities
    .filter((visibility) => visibility !== tracing.visibility)
    .reverse()
    .map((visibility) => ({
      label: t(`tracing.visibility.${visibility}`),
      icon: visibilityIcons[visibility],
      onPress: () => updateRecord({ tracing: { ...tracing, visibility } }),
    }));

  return (
    <ActionMenu
      title={t('tracing.picture')}
      onClose={() => setDialog(null)}
      actions={[
        ...visibilityActions,
        {
          label: t('tracing.menu.realign'),
          icon: Move,
          onPress: () => setDialog({ tracing, isNew: false, firstStep: 'position' }),
        },
        {
          label: t('tracing.menu.rescale'),
          icon: Ruler,
          onPress: () => setDialog({ tracing, isNew: false, firstStep: 'scale' }),
        },
        {
          label: t('tracing.menu.replace'),
          icon: ImagePlus,
          onPress: () => setDialog('source'),
        },
        {
          label: t('tracing.menu.remove'),
          icon: Trash,
          tone: 'destructive',
          onPress: () => void confirmRemoval(),
        },
      ]}
    />
  );
}
