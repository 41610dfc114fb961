import { LinearGradient } from 'expo-linear-gradient';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Pressable, Text, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useT } from '@/locales';
import { useIsOnline } from '@/store/connectivity';
import { probeServer } from '@/store/watchConnection';
import { colors } from '@/styles/colors';

/** Puts the banner under the screens, where it covers nothing and the keyboard can cover it. */
export function OfflineBanner({ children }) {
  const t = useT();
  const online = useIsOnline();
  const insets = useSafeAreaInsets();

  return (
    <>
      <SafeAreaInsetsContext value={online ? insets : { ...insets, bottom: 0 }}>
        <View className="flex-1">{children}</View>
      </SafeAreaInsetsContext>
      {!online && (
        <LinearGradient
          colors={[colors.warning, colors.pay]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={{ paddingBottom: insets.bottom }}
        >
          <View testID="offline-banner" className="flex-row items-center gap-2 pl-4">
            <WifiOff size={18} color={colors.white} />
            <Text role="alert" className="flex-1 py-1 text-sm text-white">
              {t('common.offline')}
            </Text>
            <Pressable
              role="button"
              onPress={probeServer}
              className="min-h-11 justify-center px-4 active:opacity-60"
            >
              <Text className="text-sm font-bold text-white underline">
                {t('common.reconnect')}
              </Text>
            </Pressable>
          </View>
        </LinearGradient>
      )}
    </>
  );
}
