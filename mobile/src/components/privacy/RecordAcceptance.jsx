import { useEffect } from 'react';
import { ErrorState, LoadingState, Screen } from '@/components/ui';
import { useT } from '@/locales';
import { useIsOnline } from '@/store/connectivity';
import { useAcceptListsMutation } from '@/store/privacyApi';
import { SignOutButton } from './SignOutButton';

/** Puts the version accepted on this device on the account, and tries again when back online. */
export function RecordAcceptance({ version }) {
  const t = useT();
  const online = useIsOnline();
  const [accept, { error, isLoading }] = useAcceptListsMutation();

  useEffect(() => {
    if (online) accept(version);
  }, [accept, online, version]);

  const failure = error ?? (online ? undefined : { reason: 'unreachable' });
  return (
    <Screen title={t('settings.privacyLists')} back={false} footer={failure && <SignOutButton />}>
      {failure ? (
        <ErrorState error={failure} busy={isLoading} onRetry={() => accept(version)} />
      ) : (
        <LoadingState label={t('privacy.consent.recording')} />
      )}
    </Screen>
  );
}
