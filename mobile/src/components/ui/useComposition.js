/** Phones report no composition; there the pause in typing has to do. */
export function useComposition() {
  return false;
}
