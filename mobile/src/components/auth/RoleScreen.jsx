import { useNavigation } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { ActivityIndicator, Pressable, Text, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '@/components/ui';
import { useT } from '@/locales';
import { useChooseRoleMutation } from '@/store/accountApi';
import { nextPathSet, selectNextPath, userUpdated, useUser } from '@/store/session';
import { signOut } from '@/store/sessionActions';
import { colors } from '@/styles/colors';
import { FRESH_START } from '@/utils/routeAccess';
import { AuthScreen } from './AuthScreen';
import { FailureNotice } from './FailureNotice';
import { ROLE_ICONS } from './roleIcons';

const ONBOARDING = { seeker: '/register', employer: '/hr/company-form' };

function RoleCard({ name, busy, ...pressableProps }) {
  const t = useT();
  const Icon = ROLE_ICONS[name];
  return (
    <Pressable
      role="button"
      className="flex-row items-center gap-4 rounded-3xl bg-ground p-4 active:opacity-60"
      {...pressableProps}
    >
      <View className="h-14 w-14 items-center justify-center rounded-full bg-ink">
        <Icon size={26} color={colors.white} />
      </View>
      <View className="flex-1 gap-1 py-2">
        <Text className="text-lg font-bold text-ink">{t(`auth.role.${name}.title`)}</Text>
        <Text className="text-sm text-muted">{t(`auth.role.${name}.text`)}</Text>
      </View>
      {busy ? (
        <ActivityIndicator aria-hidden color={colors.ink} />
      ) : (
        <ChevronRight size={20} color={colors.outline} />
      )}
    </Pressable>
  );
}

export function RoleScreen() {
  const t = useT();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const user = useUser();
  const linkedPath = useSelector(selectNextPath);
  const [chooseRole, { isLoading, error, originalArgs }] = useChooseRoleMutation();

  async function choose(role) {
    const { data } = await chooseRole(role);
    if (!data) return;
    dispatch(nextPathSet(linkedPath ?? ONBOARDING[role]));
    dispatch(userUpdated(data));
    navigation.reset(FRESH_START);
  }

  return (
    <AuthScreen title={t('auth.role.title')} text={t('auth.role.text')} back={Boolean(user.role)}>
      {Object.keys(ONBOARDING).map((role) => (
        <RoleCard
          key={role}
          name={role}
          disabled={isLoading}
          busy={isLoading && originalArgs === role}
          onPress={() => choose(role)}
        />
      ))}
      <FailureNotice error={error} onRetry={() => choose(originalArgs)} />
      <Button
        small
        variant="text"
        label={t('auth.role.otherNumber')}
        onPress={() => dispatch(signOut())}
      />
    </AuthScreen>
  );
}
