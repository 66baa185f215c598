import { useRef, useState } from 'react';

import { useServices } from '~/hooks/useServices';

/** Holds the index from the first `loadIndex` until the component unmounts. */
export function useGazetteerIndex() {
  const { gazetteer } = useServices();
  const [indexText, setIndexText] = useState<string | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const loadingRef = useRef<Promise<string | null> | null>(null);

  /** Resolves to null when the read fails, and the next call then retries. */
  function loadIndex(): Promise<string | null> {
    if (loadingRef.current) return loadingRef.current;
    loadingRef.current = gazetteer.readIndex().then(
      (text) => {
        setIndexText(text);
        setHasFailed(false);
        return text;
      },
      () => {
        loadingRef.current = null;
        setHasFailed(true);
        return null;
      },
    );
    return loadingRef.current;
  }

  return { indexText, hasFailed, loadIndex };
}
