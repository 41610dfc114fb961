import { RESTORE_DAYS } from '@domain/privacy/lists.js';
import { addHours } from 'date-fns/addHours';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import {
  Button,
  EmptyState,
  Group,
  Notice,
  Screen,
  toast,
  useErrorText,
  useFormat,
} from '@/components/ui';
import { useT } from '@/locales';
import { useIsOnline } from '@/store/connectivity';
import { useRestoreAccountMutation } from '@/store/privacyApi';
import { useUser } from '@/store/session';
import { ExportRow } from './ExportRow';
import { SignOutButton } from './SignOutButton';

export function RestoreScreen() {
  const t = useT();
  const format = useFormat();
  const errorText = useErrorText();
  const online = useIsOnline();
  const { deletedAt } = useUser();
  const [restore, { isLoading, error }] = useRestoreAccountMutation();
  const until = deletedAt && format.dateTime(addHours(deletedAt, RESTORE_DAYS * 24));

  async function restoreAccount() {
    const { data } = await restore();
    if (data) toast.success(t('privacy.restore.done'));
  }

  return (
    <Screen
      title={t('privacy.restore.title')}
      back={false}
      footer={
        <>
          <Button
            label={t('privacy.restore.action')}
            busy={isLoading}
            disabled={!online}
            onPress={restoreAccount}
          />
          <SignOutButton />
        </>
      }
    >
      <EmptyState
        icon={RotateCcw}
        title={t('privacy.restore.deleted')}
        text={until && t('privacy.restore.text', { until })}
      />
      {error && <Notice tone="danger" text={errorText(error)} />}
      <Group>
        <ExportRow />
      </Group>
    </Screen>
  );
}
