import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { ScrollView, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';
import { BrandMark, Button } from '@/components/ui';
import { LANGUAGE_NAMES, useLanguage, useT } from '@/locales';
import { preferencesChanged } from '@/store/preferences';
import { colors } from '@/styles/colors';

function Benefit({ icon: Icon, text }) {
  return (
    <View className="flex-row items-center gap-3">
      <View className="h-9 w-9 items-center justify-center rounded-full bg-ground">
        <Icon size={18} color={colors.ink} />
      </View>
      <Text className="flex-1 text-base text-body">{text}</Text>
    </View>
  );
}

export function WelcomeScreen() {
  const t = useT();
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const otherLanguage = useLanguage() === 'zh' ? 'en' : 'zh';

  return (
    <View className="flex-1 bg-ink" style={{ paddingTop: insets.top }}>
      <ScrollView bounces={false} contentContainerStyle={{ flexGrow: 1 }}>
        <Button
          small
          variant="text-white"
          className="m-2 self-end"
          label={LANGUAGE_NAMES[otherLanguage]}
          onPress={() => dispatch(preferencesChanged({ language: otherLanguage }))}
        />
        <View className="grow items-center justify-center gap-2 px-6 pb-10">
          <BrandMark size={96} color={colors.white} />
          <Text
            role="heading"
            aria-level={1}
            className="mt-2 text-center text-4xl font-medium text-white"
          >
            {t('common.appName')}
          </Text>
          <Text className="text-center text-base text-on-ink">{t('auth.welcome.tagline')}</Text>
        </View>
        <View
          className="gap-3 rounded-t-[56px] bg-white px-6 pt-10"
          style={{ paddingBottom: insets.bottom + 12 }}
        >
          <View className="mb-4 gap-3 px-2">
            <Benefit icon={BadgeCheck} text={t('auth.welcome.verified')} />
            <Benefit icon={HandCoins} text={t('auth.welcome.free')} />
            <Benefit icon={MessageCircle} text={t('auth.welcome.chat')} />
          </View>
          <Button label={t('auth.welcome.start')} onPress={() => router.push('/sign-in')} />
          <Button
            small
            variant="text"
            label={t('settings.privacyLists')}
            onPress={() => router.push('/privacy')}
          />
        </View>
      </ScrollView>
    </View>
  );
}
