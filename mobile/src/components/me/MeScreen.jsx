import { formatPhone } from '@domain/phone.js';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { Text, View } from 'react-native';
import { ROLE_ICONS } from '@/components/auth/roleIcons';
import { LinkRow } from '@/components/settings/LinkRow';
import { Group, Screen } from '@/components/ui';
import { useT } from '@/locales';
import { useUser } from '@/store/session';
import { colors } from '@/styles/colors';
import { mayChangeRole } from '@/utils/routeAccess';

function Identity({ name, avatar, user }) {
  const t = useT();
  const Icon = ROLE_ICONS[user.role];
  return (
    <View className="flex-row items-center gap-4 pb-3">
      {name ? (
        avatar
      ) : (
        <View className="h-16 w-16 items-center justify-center rounded-full bg-fill">
          <Icon size={28} color={colors.ink} />
        </View>
      )}
      <View className="flex-1 gap-0.5">
        <Text numberOfLines={2} className="text-xl font-bold text-white">
          {name || t(`settings.roles.${user.role}`)}
        </Text>
        <Text className="text-base text-on-ink">{formatPhone(user.phone)}</Text>
      </View>
    </View>
  );
}

/** The Me tab of any role: who is signed in, that role's own rows, then the rows that all share. */
export function MeScreen({ name, avatar, children }) {
  const t = useT();
  const user = useUser();

  return (
    <Screen tab title={t('common.tabs.me')} header={<Identity {...{ name, avatar, user }} />}>
      {children}
      <Group>
        {mayChangeRole(user) && (
          <LinkRow icon={ArrowLeftRight} label={t('settings.me.changeRole')} href="/role" />
        )}
        <LinkRow icon={ShieldCheck} label={t('settings.privacyLists')} href="/privacy" />
        <LinkRow icon={Settings} label={t('settings.title')} href="/settings" />
      </Group>
    </Screen>
  );
}
