import { getLiveVertices, useEditor, useEditorActions, useItems } from '~/features/editor';

import { useTracingStorage } from '../hooks/useTracingStorage';
import {
  CalibrationFlow,
  type CalibrationRequest,
  type CalibrationResult,
} from './CalibrationFlow';
import { SourceDialog } from './SourceDialog';

/** Reads the editor for `CalibrationFlow`, whose overlay has no access to it. */
function EditorCalibration(props: { request: CalibrationRequest; onClose: () => void }) {
  const { request, onClose } = props;
  const { showBounds } = useEditorActions();
  const { saveTracing, releaseFile } = useTracingStorage();
  const vertices = useEditor(getLiveVertices);
  const items = useItems();
  const planNorthBearing = useEditor((state) => state.details.northBearing);

  async function saveResult({ tracing, northBearing, viewBounds }: CalibrationResult) {
    const visibility = tracing.visibility === 'hidden' ? 'full' : tracing.visibility;
    if (!(await saveTracing({ ...tracing, visibility }, northBearing))) return;
    if (vertices.length === 0) showBounds(viewBounds);
    onClose();
  }

  function cancelCalibration() {
    releaseFile(request.tracing.fileName);
    onClose();
  }

  return (
    <CalibrationFlow
      request={request}
      layout={{ vertices, items }}
      planNorthBearing={planNorthBearing}
      onSave={saveResult}
      onCancel={cancelCalibration}
    />
  );
}

/** The choice of a picture, the steps for a picture, or nothing. */
export type TracingDialog = 'source' | CalibrationRequest | null;

interface TracingDialogsProps {
  dialog: TracingDialog;
  onChange: (dialog: TracingDialog) => void;
}

/** A chosen picture leads on to its steps. */
export function TracingDialogs({ dialog, onChange }: TracingDialogsProps) {
  const closeDialog = () => onChange(null);
  if (dialog === null) return null;
  if (dialog !== 'source') return <EditorCalibration request={dialog} onClose={closeDialog} />;
  return (
    <SourceDialog
      onImport={(tracing) => onChange({ tracing, isNew: true, firstStep: 'scale' })}
      onClose={closeDialog}
    />
  );
}
