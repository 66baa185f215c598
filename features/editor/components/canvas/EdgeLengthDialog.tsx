import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormDialog, FormLengthRow } from '~/components/form';
import { useFormatter } from '~/hooks/useFormatter';
import { getDistance } from '~/lib/geometry/point';
import { createLengthTextSchema, toLengthText } from '~/lib/input/lengthText';
import { roundTo } from '~/lib/math';

import { useEditor, useEditorStore } from '../../hooks/useEditor';
import { describeRejection } from '../../util/describeRejection';
import { getOutlineEdges, getVertices, isOutlineClosed } from '../../util/selectors';

const edgeLengthSchema = z.number().min(0.1).max(500);

function EdgeLengthForm({
  edgeIndex,
  initialLengthM,
}: {
  edgeIndex: number;
  initialLengthM: number;
}) {
  const formatter = useFormatter();
  const { t, units } = formatter;
  const store = useEditorStore();
  const { setEdgeLength, dismissRejection, closeEdgeLengthDialog: closeDialog } = store.actions;
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(
      z.object({ lengthM: createLengthTextSchema(edgeLengthSchema, formatter, initialLengthM) }),
    ),
    defaultValues: { lengthM: toLengthText(initialLengthM, units.lengthUnit) },
  });

  const submitLength = handleSubmit(({ lengthM }) => {
    if (lengthM === initialLengthM) return closeDialog();
    const isAccepted = setEdgeLength(edgeIndex, lengthM);
    const { rejection } = store.getState();
    if (isAccepted || !rejection) return closeDialog();
    // The dialog covers the canvas's notice, so the reason moves to the field.
    dismissRejection();
    setError('lengthM', { message: Object.values(describeRejection(rejection, t)).join('\n') });
  });

  return (
    <FormDialog
      title={t('editor.edgeLength.title')}
      onClose={closeDialog}
      control={control}
      onSubmit={submitLength}
    >
      <FormLengthRow
        control={control}
        fields={[
          {
            name: 'lengthM',
            label: t('editor.edgeLength.label'),
            schema: edgeLengthSchema,
            autoFocus: true,
          },
        ]}
        onSubmitEditing={submitLength}
      />
    </FormDialog>
  );
}

/** Opens when a length on the outline is tapped. */
export function EdgeLengthDialog() {
  const editedEdge = useEditor(({ document, editedEdgeIndex: edgeIndex }) => {
    if (edgeIndex === null) return null;
    const edge = getOutlineEdges(getVertices(document), isOutlineClosed(document))[edgeIndex];
    return edge && { edgeIndex, initialLengthM: roundTo(getDistance(edge.start, edge.end), 2) };
  });
  return editedEdge ? <EdgeLengthForm {...editedEdge} /> : null;
}
