/** Only Android has a back button that an app can answer. */
export function useBackButton() {}
