import { useEditor } from '~/features/editor';
import { planRecordType, type Tracing } from '~/features/plan';
import { useCommit } from '~/hooks/useCommit';
import { useDatabase } from '~/hooks/useDatabase';
import { useServices } from '~/hooks/useServices';
import { updateRecord } from '~/lib/storage/recordChange';
import { getRecordFileNames, removeUnreferencedFiles } from '~/lib/storage/recordFiles';
import type { PictureError, PictureSource } from '~/services';

export type ImportError = PictureError | 'writeFailed';

/** `tracing` is null when the user cancels. */
type ImportResult = { ok: true; tracing: Tracing | null } | { ok: false; reason: ImportError };

/**
 * Changes of the picture's file. They are committed and not autosaved, so that the previous file is
 * removed only after storage no longer names it. The editor adopts the committed record.
 */
export function useTracingStorage() {
  const { photoPicker, photoFiles, generateId, getNow } = useServices();
  const database = useDatabase();
  const commit = useCommit();
  const planId = useEditor((state) => state.details.id);

  /** Removes the file unless a record refers to it. */
  function releaseFile(fileName: string) {
    void removeUnreferencedFiles(database, photoFiles, [fileName]);
  }

  /** Stores a picked picture as a file that no record names yet. Its pose is a placeholder. */
  async function importPicture(source: PictureSource): Promise<ImportResult> {
    const result = await photoPicker.pickPicture(source);
    if (!result.ok) return result;
    if (!result.picture) return { ok: true, tracing: null };

    const { uri, ...size } = result.picture;
    const fileName = `${generateId()}.webp`;
    try {
      await photoFiles.add(uri, fileName);
    } catch {
      releaseFile(fileName);
      return { ok: false, reason: 'writeFailed' };
    }
    const pose = { x: 0, y: 0, scale: 1, rotationDeg: 0 };
    return { ok: true, tracing: { fileName, ...size, ...pose, visibility: 'full' } };
  }

  /** Undefined removes the picture. Resolves to whether the change is stored. */
  async function saveTracing(tracing: Tracing | undefined, northBearing?: number) {
    const previousRecord = database.getCollection(planRecordType).get(planId);
    const isStored = await commit([
      updateRecord(planRecordType, planId, ({ plan, ...record }) => ({
        ...record,
        tracing,
        plan: {
          ...plan,
          northBearing: northBearing ?? plan.northBearing,
          updatedAt: getNow().toISOString(),
        },
      })),
    ]);
    if (isStored) getRecordFileNames(planRecordType, previousRecord).forEach(releaseFile);
    return isStored;
  }

  return { importPicture, saveTracing, releaseFile };
}
