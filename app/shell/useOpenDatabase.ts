import { useEffect, useState } from 'react';

import { openDatabase, type Database } from '~/lib/storage/database';
import type { KeyValueStorage } from '~/lib/storage/keyValueStorage';

import { recordTypes } from '../recordTypes';

type DatabaseState =
  { status: 'loading' } | { status: 'failed' } | { status: 'open'; database: Database };

export function useOpenDatabase(storage: KeyValueStorage) {
  const [state, setState] = useState<DatabaseState>({ status: 'loading' });
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    const opening = openDatabase(storage, recordTypes).then(
      (database): DatabaseState => ({ status: 'open', database }),
      (): DatabaseState => ({ status: 'failed' }),
    );
    void opening.then(setState);
    return () => {
      void opening.then((result) => result.status === 'open' && result.database.close());
    };
  }, [storage, attemptCount]);

  return { state, retry: () => setAttemptCount(attemptCount + 1) };
}
