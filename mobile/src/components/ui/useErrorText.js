import { describeError, ERRORS } from '@domain/errors/index.js';
import { useLanguage } from '@/locales';

/** Turns a failed request's error into a sentence in the app's language. */
export function useErrorText() {
  const language = useLanguage();
  return (error) =>
    (error?.reason && !ERRORS[error.reason] && error.message) ||
    describeError(error?.reason, language);
}
