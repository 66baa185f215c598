import { z } from 'zod';

import { LengthDialog } from '~/components/form';
import { useTranslation } from '~/hooks/useTranslation';
import { getDistance } from '~/lib/geometry/point';
import { roundTo } from '~/lib/math';

import { useEditor, useEditorStore } from '../../hooks/useEditor';
import { describeRejection } from '../../util/describeRejection';
import { getCommittedEdges } from '../../util/selectors';

const schema = z.number().min(0.1).max(500);

/** Opens when a length on the outline is tapped. */
export function EdgeLengthDialog() {
  const { t } = useTranslation();
  const store = useEditorStore();
  const { setEdgeLength, dismissRejection, closeEdgeLengthDialog } = store.actions;
  const editedEdge = useEditor(({ document, editedEdgeIndex: edgeIndex }) => {
    if (edgeIndex === null) return null;
    const edge = getCommittedEdges(document)[edgeIndex];
    return edge && { edgeIndex, initialM: roundTo(getDistance(edge.start, edge.end), 2) };
  });
  if (!editedEdge) return null;
  const { edgeIndex, initialM } = editedEdge;

  function submitLength({ lengthM }: { lengthM: number }, showError: (message: string) => void) {
    const isAccepted = lengthM === initialM || setEdgeLength(edgeIndex, lengthM);
    const { rejection } = store.getState();
    if (isAccepted || !rejection) return closeEdgeLengthDialog();
    // The dialog covers the canvas's notice, so the reason moves to the field.
    dismissRejection();
    showError(Object.values(describeRejection(rejection, t)).join('\n'));
  }

  return (
    <LengthDialog
      title={t('editor.edgeLength.title')}
      fields={[{ name: 'lengthM', label: t('editor.edgeLength.label'), schema, initialM }]}
      onSubmit={submitLength}
      onClose={closeEdgeLengthDialog}
    />
  );
}
