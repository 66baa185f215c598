import { useEffect, useState } from 'react';

import { useEditor } from '~/features/editor';
import { useServices } from '~/hooks/useServices';

/** Whether the plan names a picture without a file. False until the directory has been listed. */
export function useIsPictureMissing(): boolean {
  const { photoFiles } = useServices();
  const fileName = useEditor((state) => state.extras.tracing?.fileName);
  const [missingFileName, setMissingFileName] = useState<string | null>(null);
  useEffect(() => {
    if (fileName === undefined) return;
    photoFiles.listNames().then(
      (names) => setMissingFileName(names.includes(fileName) ? null : fileName),
      () => setMissingFileName(null),
    );
  }, [fileName, photoFiles]);
  return missingFileName === fileName;
}
