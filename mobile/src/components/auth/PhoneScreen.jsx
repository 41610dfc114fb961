import { codeRequest } from '@domain/schemas/accounts.js';
import { router } from 'expo-router';
import { useSelector } from 'react-redux';
import { TextField, useSchemaForm } from '@/components/form';
import { Button } from '@/components/ui';
import { useT } from '@/locales';
import { useIsDemo, useRequestCodeMutation } from '@/store/accountApi';
import { selectSentCode } from '@/store/session';
import { AuthScreen } from './AuthScreen';
import { DemoAccounts } from './DemoAccounts';
import { FailureNotice } from './FailureNotice';
import { secondsUntilResend } from './resendWait';

export function PhoneScreen() {
  const t = useT();
  const isDemo = useIsDemo();
  const sentCode = useSelector(selectSentCode);
  const form = useSchemaForm(codeRequest, { defaultValues: { phone: '' } });
  const [requestCode, { error }] = useRequestCodeMutation();

  const send = form.submit(async ({ phone }) => {
    const justSent = sentCode?.phone === phone && secondsUntilResend(sentCode) > 0;
    const result = justSent ? {} : await requestCode({ phone });
    if (result.error?.fields) throw result.error;
    if (!result.error) router.push('/code');
  });

  return (
    <AuthScreen title={t('auth.phone.title')} text={t('auth.phone.text')}>
      <TextField
        form={form}
        name="phone"
        label={t('auth.phone.label')}
        placeholder={t('auth.phone.placeholder')}
        inputMode="tel"
        autoComplete="tel"
        enterKeyHint="send"
        onSubmitEditing={send}
      />
      {!error?.fields && <FailureNotice error={error} onRetry={send} />}
      <Button label={t('auth.phone.send')} busy={form.formState.isSubmitting} onPress={send} />
      <Button
        small
        variant="text"
        label={t('settings.privacyLists')}
        onPress={() => router.push('/privacy')}
      />
      {isDemo && <DemoAccounts />}
    </AuthScreen>
  );
}
