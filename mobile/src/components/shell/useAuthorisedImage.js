import { useEffect, useState } from 'react';
import { authorisedImageSource } from '@/services/http';
import { useIsOnline } from '@/store/connectivity';

/** A `source` for expo-image, or undefined until there is one. It tries again on reconnecting. */
export function useAuthorisedImage(path) {
  const online = useIsOnline();
  const [ready, setReady] = useState();

  useEffect(() => {
    if (!path || !online) return;
    authorisedImageSource(path).then(
      (source) => setReady({ path, source }),
      () => setReady(undefined),
    );
  }, [path, online]);

  return ready && ready.path === path ? ready.source : undefined;
}
