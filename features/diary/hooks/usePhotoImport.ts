import { useEffect, useRef, useState } from 'react';

import { useAppStateChange } from '~/hooks/useAppStateChange';
import { useDatabase } from '~/hooks/useDatabase';
import { useServices } from '~/hooks/useServices';
import { removeUnreferencedFiles } from '~/lib/storage/recordFiles';

/** Checked again on return to the foreground, since the user changes it in the phone's settings. */
function usePhotoPermission() {
  const { photoPicker } = useServices();
  const [isDenied, setIsDenied] = useState(false);

  useEffect(() => {
    void photoPicker.isPermissionDenied().then(setIsDenied);
  }, [photoPicker]);
  useAppStateChange((isActive) => {
    if (isActive) void photoPicker.isPermissionDenied().then(setIsDenied);
  });

  return { isDenied, markDenied: () => setIsDenied(true) };
}

export type PhotoImport = ReturnType<typeof usePhotoImport>;

/**
 * Moves picked photos into app storage at once, so that saving the entry is a single write. When
 * the form closes, the files that no entry took are removed.
 */
export function usePhotoImport() {
  const { photoPicker, photoFiles, generateId } = useServices();
  const database = useDatabase();
  const permission = usePhotoPermission();
  const [isImporting, setIsImporting] = useState(false);
  const [error, setError] = useState<'pickFailed' | 'writeFailed' | null>(null);
  const sessionRef = useRef({ isOpen: true, isPicking: false, fileNames: [] as string[] });

  useEffect(() => {
    const session = sessionRef.current;
    session.isOpen = true;
    return () => {
      session.isOpen = false;
      void removeUnreferencedFiles(database, photoFiles, session.fileNames);
    };
  }, [database, photoFiles]);

  async function storePhotos(uris: readonly string[]): Promise<string[]> {
    const session = sessionRef.current;
    const results = await Promise.allSettled(
      uris.map(async (uri) => {
        const name = `${generateId()}.jpg`;
        // Recorded first, because a failed write can leave a partial file.
        session.fileNames.push(name);
        await photoFiles.add(uri, name);
        return name;
      }),
    );
    if (!session.isOpen) await removeUnreferencedFiles(database, photoFiles, session.fileNames);
    if (results.some(({ status }) => status === 'rejected')) setError('writeFailed');
    return results.flatMap((result) => (result.status === 'fulfilled' ? result.value : []));
  }

  /** Resolves to the file names of the photos that were picked and stored. */
  async function importPhotos(maxCount: number): Promise<string[]> {
    if (sessionRef.current.isPicking) return [];
    sessionRef.current.isPicking = true;
    setIsImporting(true);
    setError(null);

    const result = await photoPicker.pickPhotos(maxCount);
    if (!result.ok && result.reason === 'permissionDenied') permission.markDenied();
    if (!result.ok && result.reason === 'failed') setError('pickFailed');
    const names = result.ok ? await storePhotos(result.uris.slice(0, maxCount)) : [];

    sessionRef.current.isPicking = false;
    setIsImporting(false);
    return names;
  }

  return { isPermissionDenied: permission.isDenied, isImporting, error, importPhotos };
}
