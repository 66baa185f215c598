import { useCommit } from '~/hooks/useCommit';
import { useDatabase } from '~/hooks/useDatabase';
import { useServices } from '~/hooks/useServices';
import { deleteRecord, putRecord, type RecordChange } from '~/lib/storage/recordChange';
import { getRecordFileNames, removeUnreferencedFiles } from '~/lib/storage/recordFiles';

import { diaryRecordType, type DiaryEntry } from '../model/diaryEntry';

/** Each action resolves to whether it is stored, and removes the files that it left unused. */
export function useDiaryActions() {
  const database = useDatabase();
  const commit = useCommit();
  const { photoFiles } = useServices();

  async function commitChange(change: RecordChange<DiaryEntry>): Promise<boolean> {
    const previousEntry = database.getCollection(diaryRecordType).get(change.id);
    const previousNames = getRecordFileNames(diaryRecordType, previousEntry);
    const isStored = await commit([change]);
    if (isStored) void removeUnreferencedFiles(database, photoFiles, previousNames);
    return isStored;
  }

  return {
    saveEntry: (entry: DiaryEntry) => commitChange(putRecord(diaryRecordType, entry)),
    deleteEntry: (entryId: string) => commitChange(deleteRecord(diaryRecordType, entryId)),
  };
}
