import { Notice, useErrorText } from '@/components/ui';
import { useT } from '@/locales';

/** Says why a step failed. It is never sent again unasked: an SMS may already be on its way. */
export function FailureNotice({ error, onRetry }) {
  const t = useT();
  const errorText = useErrorText();
  if (!error) return null;

  const mayRetry = error.status === 0 || error.status >= 500;
  return (
    <Notice
      tone="danger"
      text={errorText(error)}
      action={mayRetry ? { label: t('common.retry'), onPress: onRetry } : undefined}
    />
  );
}
