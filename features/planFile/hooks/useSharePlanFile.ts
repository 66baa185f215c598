import { useExclusiveAction } from '~/hooks/useExclusiveAction';
import { useServices } from '~/hooks/useServices';
import { useToast } from '~/hooks/useToast';
import { useTranslation } from '~/hooks/useTranslation';

import type { PlanFileContent } from '../model/planFile';
import { getPlanFileName } from '../util/planFileName';
import { serializePlanFile } from '../util/serializePlanFile';

/** `sharePlanFile` writes the file and opens the share sheet, or shows why it could not. */
export function useSharePlanFile() {
  const { files, sharing } = useServices();
  const showToast = useToast();
  const { t } = useTranslation();

  async function writePlanFile(content: PlanFileContent) {
    const uri = await files.create(getPlanFileName(content.plan.name));
    await files.appendText(uri, serializePlanFile(content));
    return uri;
  }

  const { run, isPending } = useExclusiveAction(async (content: PlanFileContent) => {
    const uri = await writePlanFile(content).catch(() => null);
    if (!uri) return void showToast({ message: t('transfer.writeFailed') });
    await sharing
      .shareFile(uri, 'planFile')
      .catch(() => void showToast({ message: t('transfer.shareFailed') }));
  });

  return { sharePlanFile: run, isSharing: isPending };
}
