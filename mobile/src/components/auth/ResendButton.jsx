import { useEffect, useState } from 'react';
import { Text } from 'react-native';
import { Button } from '@/components/ui';
import { useT } from '@/locales';
import { useRequestCodeMutation } from '@/store/accountApi';
import { FailureNotice } from './FailureNotice';
import { secondsUntilResend } from './resendWait';

export function ResendButton({ sentCode }) {
  const t = useT();
  const [requestCode, { isLoading, error }] = useRequestCodeMutation();
  const [now, setNow] = useState(sentCode.at);
  const seconds = secondsUntilResend(sentCode, Math.max(now, sentCode.at));
  const resend = () => requestCode({ phone: sentCode.phone });

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 500);
    return () => clearInterval(timer);
  }, []);

  if (seconds > 0) {
    return (
      <Text className="py-3 text-center text-sm text-muted">
        {t('auth.code.resendIn', { seconds })}
      </Text>
    );
  }
  return (
    <>
      <FailureNotice error={error} onRetry={resend} />
      <Button
        small
        variant="text"
        label={t('auth.code.resend')}
        busy={isLoading}
        onPress={resend}
      />
    </>
  );
}
