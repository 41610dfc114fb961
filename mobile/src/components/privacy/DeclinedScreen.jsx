import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { Button, EmptyState, Group, Row, Screen } from '@/components/ui';
import { useT } from '@/locales';
import { useUser } from '@/store/session';
import { ExportRow } from './ExportRow';
import { SignOutButton } from './SignOutButton';

export function DeclinedScreen({ onReadAgain, onDelete }) {
  const t = useT();
  const user = useUser();
  return (
    <Screen
      title={t('settings.privacyLists')}
      onBack={onReadAgain}
      footer={
        <>
          <Button label={t('privacy.declined.readAgain')} onPress={onReadAgain} />
          {user && <SignOutButton />}
        </>
      }
    >
      <EmptyState
        icon={ShieldCheck}
        title={t('privacy.declined.title')}
        text={t(user ? 'privacy.declined.withAccount' : 'privacy.declined.withoutAccount')}
      />
      {user && (
        <Group>
          <ExportRow />
          <Row icon={UserRoundX} label={t('settings.deleteAccount')} onPress={onDelete} />
        </Group>
      )}
    </Screen>
  );
}
