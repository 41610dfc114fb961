import { useEffect } from 'react';
import { useLatest } from './useLatest';

const overlays = [];

/** Escape closes the overlay that opened last, and focus returns to where it was. */
export function useCloseKey(onClose) {
  const close = useLatest(onClose);
  useEffect(() => {
    const opener = document.activeElement;
    const onKey = (event) => {
      if (event.key !== 'Escape' || overlays.at(-1) !== onKey) return;
      event.stopImmediatePropagation();
      close();
    };
    overlays.push(onKey);
    document.addEventListener('keyup', onKey, true);
    return () => {
      overlays.splice(overlays.indexOf(onKey), 1);
      document.removeEventListener('keyup', onKey, true);
      opener?.focus({ preventScroll: true });
    };
  }, [close]);
}
