import { useEffect, useState } from 'react';

/** True while an input method holds unfinished text, such as pinyin, in the input. */
export function useComposition(inputRef) {
  const [composing, setComposing] = useState(false);
  useEffect(() => {
    const listening = new AbortController();
    const options = { signal: listening.signal };
    inputRef.current.addEventListener('compositionstart', () => setComposing(true), options);
    inputRef.current.addEventListener('compositionend', () => setComposing(false), options);
    return () => listening.abort();
  }, [inputRef]);
  return composing;
}
