import PenLine from 'lucide-react-native/icons/pen-line';

import { Notice } from '~/components/ui';
import { useTranslation } from '~/hooks/useTranslation';

import type { PlanRecord } from '../model/plan';

/** Says that a copy of `record` will have no site, while its outline is not closed. */
export function OpenOutlineNotice({ record }: { record: PlanRecord | undefined }) {
  const { t } = useTranslation();
  if (!record || record.draftVertices.length === 0) return null;
  return (
    <Notice
      icon={PenLine}
      message={t('panels.check.outlineOpen')}
      detail={t('editor.openOutlineDetail')}
      className="mx-gutter mb-2"
    />
  );
}
