import { useCallback, useState } from 'react';

import {
  arrangeCamp,
  findArrangeObstacle,
  type ArrangeInput,
  type CampLayout,
} from '~/features/suggestion';

import { useSearch } from './useSearch';

function* findLayoutsOrObstacle(input: ArrangeInput) {
  const layouts = yield* arrangeCamp(input);
  return { layouts, obstacle: layouts.length > 0 ? null : yield* findArrangeObstacle(input) };
}

/** The layouts found so far for the memoized `input`, or else what prevents any. */
export function useArrangement(input: ArrangeInput) {
  const [found, setFound] = useState({ input, layouts: [] as CampLayout[] });

  const createTask = useCallback(() => {
    const layouts: CampLayout[] = [];
    function addLayout(layout: CampLayout) {
      layouts.push(layout);
      setFound({ input, layouts: [...layouts] });
    }
    return findLayoutsOrObstacle({ ...input, onLayout: addLayout });
  }, [input]);
  const { result, progress } = useSearch(createTask);

  return {
    layouts: result?.layouts ?? (found.input === input ? found.layouts : []),
    obstacle: result?.obstacle ?? null,
    isSearching: result === null,
    progress,
  };
}
