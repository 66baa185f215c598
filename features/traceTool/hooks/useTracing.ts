import { useEffect, useState } from 'react';

import { createToolState, useEditor, useEditorActions } from '~/features/editor';
import type { Tracing } from '~/features/plan';
import { useServices } from '~/hooks/useServices';

/** The editor's usual step would move a traced corner off the picture's. */
const tracedVertexStepM = 0.05;

export type CalibrationStep = 'scale' | 'position' | 'north';

export interface CalibrationRequest {
  tracing: Tracing;
  /** True for a picture that has no scale or position yet. */
  isNew: boolean;
  firstStep: CalibrationStep;
}

function useTracingState() {
  const { photoFiles } = useServices();
  const { setVertexStep } = useEditorActions();
  const tracing = useEditor((state) => state.extras.tracing);
  const [dialog, setDialog] = useState<'menu' | 'source' | CalibrationRequest | null>(null);
  const [missingFileName, setMissingFileName] = useState<string | null>(null);
  const fileName = tracing?.fileName;
  // False until the directory has been listed.
  const isMissing = missingFileName === fileName;
  const isShown = tracing !== undefined && !isMissing && tracing.visibility !== 'hidden';

  useEffect(() => {
    if (fileName === undefined) return;
    photoFiles.listNames().then(
      (names) => setMissingFileName(names.includes(fileName) ? null : fileName),
      () => setMissingFileName(null),
    );
  }, [fileName, photoFiles]);

  useEffect(() => void setVertexStep(isShown ? tracedVertexStepM : null), [isShown, setVertexStep]);

  return { tracing, isMissing, isShown, dialog, setDialog };
}

export const [TracingProvider, useTracing] = createToolState(useTracingState);
