import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { SplashScreen } from 'expo-router';
import { useEffect } from 'react';
import { Platform, View } from 'react-native';
import Toast from 'react-native-toast-message';
import { useSelector } from 'react-redux';
import { ConsentGate } from '@/components/privacy/ConsentGate';
import { useLanguage, useT } from '@/locales';
import { selectHasConsented } from '@/store/consent';
import { useUser } from '@/store/session';
import { AccountServices } from './AccountServices';
import { DemoMark } from './DemoMark';
import { OfflineBanner } from './OfflineBanner';
import { RootStack } from './RootStack';

const COLUMN_WIDTH = 480;
const REVIEW_DESK_WIDTH = 1200;

function useDocumentLanguage() {
  const t = useT();
  const language = useLanguage();
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    document.documentElement.lang = language === 'zh' ? 'zh-CN' : language;
    document.title = t('common.appName');
  }, [language, t]);
}

export function AppFrame() {
  const user = useUser();
  const hasConsented = useSelector(selectHasConsented);
  const maxWidth = user?.role === 'reviewer' ? REVIEW_DESK_WIDTH : COLUMN_WIDTH;

  useDocumentLanguage();
  useEffect(() => {
    SplashScreen.hideAsync();
  }, []);

  return (
    <View className="flex-1 items-center bg-ink-raised">
      <View
        className="w-full flex-1 overflow-hidden bg-ground"
        style={Platform.select({ web: { maxWidth } })}
      >
        <ConsentGate>
          {hasConsented && (
            <BottomSheetModalProvider>
              <OfflineBanner>
                <RootStack />
              </OfflineBanner>
              <DemoMark />
              {user && <AccountServices key={user.id} user={user} />}
            </BottomSheetModalProvider>
          )}
        </ConsentGate>
        <Toast />
      </View>
    </View>
  );
}
