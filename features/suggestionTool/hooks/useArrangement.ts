import { useCallback, useState } from 'react';

import {
  arrangeCamp,
  findArrangeObstacle,
  type ArrangeInput,
  type CampLayout,
} from '~/features/suggestion';

import { useSearch } from './useSearch';

type SearchInput = ArrangeInput & { onFound: (layouts: CampLayout[]) => void };

function* findLayoutsOrObstacle({ onFound, ...camp }: SearchInput) {
  let found: CampLayout[] = [];
  function onLayout(layout: CampLayout) {
    found = [...found, layout];
    onFound(found);
  }
  const layouts = yield* arrangeCamp({ ...camp, onLayout });
  return { layouts, obstacle: layouts.length > 0 ? null : yield* findArrangeObstacle(camp) };
}

/** The layouts found so far for the memoized `camp`, or else what prevents any. */
export function useArrangement(camp: ArrangeInput) {
  const [found, setFound] = useState({ camp, layouts: [] as CampLayout[] });
  const onFound = useCallback((layouts: CampLayout[]) => setFound({ camp, layouts }), [camp]);
  const { result, progress } = useSearch(findLayoutsOrObstacle, { ...camp, onFound });
  return {
    layouts: result?.layouts ?? (found.camp === camp ? found.layouts : []),
    obstacle: result?.obstacle ?? null,
    isSearching: result === null,
    progress,
  };
}
