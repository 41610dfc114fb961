import { useErrorText, useFormat } from '@/components/ui';
import { useT } from '@/locales';

/** A refusal as a sentence, with the time left where it carries one. */
export function useWaitText() {
  const t = useT();
  const format = useFormat();
  const errorText = useErrorText();
  return (error) =>
    error.retryAfterSeconds
      ? t('resume.wait', {
          reason: errorText(error),
          time: format.timeLeft(error.retryAfterSeconds),
        })
      : errorText(error);
}
