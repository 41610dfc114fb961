import { createContext, useCallback, useRef } from 'react';

const MARGIN = 16;

/** Holds a function that scrolls the surrounding screen or sheet to a view. */
export const RevealContext = createContext(() => {});

export function useRevealer() {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const reveal = useCallback((view) => {
    view.measureLayout(contentRef.current, (_left, top) =>
      scrollRef.current?.scrollTo({ y: Math.max(0, top - MARGIN) }),
    );
  }, []);
  return { scrollRef, contentRef, reveal };
}
