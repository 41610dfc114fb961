import Constants from 'expo-constants';
import BellRing from 'lucide-react-native/icons/bell-ring';
import LogOut from 'lucide-react-native/icons/log-out';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { Text } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Group, Row, Screen } from '@/components/ui';
import { LANGUAGE_NAMES, useLanguage, useT } from '@/locales';
import { preferencesChanged, selectMessageAlerts } from '@/store/preferences';
import { useUser } from '@/store/session';
import { DailyPicksRow } from './DailyPicksRow';
import { LinkRow } from './LinkRow';
import { useSignOut } from './useSignOut';

export function SettingsScreen() {
  const t = useT();
  const dispatch = useDispatch();
  const confirmSignOut = useSignOut();
  const language = useLanguage();
  const { role } = useUser();
  const messageAlerts = useSelector(selectMessageAlerts);

  return (
    <Screen title={t('settings.title')} className="gap-6 p-4">
      {role !== 'reviewer' && (
        <Group title={t('settings.notifications')}>
          {role === 'seeker' && <DailyPicksRow />}
          <Row
            icon={BellRing}
            label={t('settings.messageAlerts')}
            hint={t('settings.messageAlertsHint')}
            checked={messageAlerts}
            onToggle={(on) => dispatch(preferencesChanged({ messageAlerts: on }))}
          />
        </Group>
      )}
      <Group title={t('settings.language')}>
        {Object.entries(LANGUAGE_NAMES).map(([code, name]) => (
          <Row
            key={code}
            label={name}
            selected={code === language}
            onPress={() => dispatch(preferencesChanged({ language: code }))}
          />
        ))}
      </Group>
      <Group title={t('settings.account')}>
        <LinkRow
          icon={ShieldCheck}
          label={t('settings.privacy')}
          hint={t('settings.privacyHint')}
          href="/privacy"
        />
        <LinkRow icon={UserRoundX} label={t('settings.deleteAccount')} href="/delete-account" />
        <Row danger icon={LogOut} label={t('settings.signOut')} onPress={confirmSignOut} />
      </Group>
      <Text className="text-center text-sm text-muted">
        {t('common.appName')} {Constants.expoConfig?.version}
      </Text>
    </Screen>
  );
}
