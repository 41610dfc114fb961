import { describeError } from '@domain/errors/index.js';
import { useLanguage } from '@/locales';

/** Turns a failed request's error into a sentence. One without a `reason` is not meant for users. */
export function useErrorText() {
  const language = useLanguage();
  return (error) => (error?.reason && error.message) || describeError(error?.reason, language);
}
