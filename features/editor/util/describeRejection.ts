import { maxItemCount } from '~/features/plan/model/placedItem';
import { maxVertexCount, minVertexCount } from '~/features/plan/util/outline';
import type { Translate } from '~/lib/i18n/translator';

import type { Rejection } from '../model/editorState';

/** Every rejected outline edit says "Edges cross". `detail` names any other cause. */
export function describeRejection(
  { reason }: Rejection,
  t: Translate,
): { message: string; detail?: string } {
  if (reason === 'tooManyItems') {
    return {
      message: t('editor.rejection.planFull'),
      detail: t('editor.rejection.tooManyItems', { max: maxItemCount }),
    };
  }
  const message = t('editor.rejection.edgesCross');
  if (reason === 'selfIntersection') return { message };
  return {
    message,
    detail: t(`editor.rejection.${reason}`, { min: minVertexCount, max: maxVertexCount }),
  };
}
