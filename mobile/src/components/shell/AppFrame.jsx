import { SplashScreen } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { Platform, View } from 'react-native';
import { useSelector } from 'react-redux';
import { ConsentGate } from '@/components/privacy/ConsentGate';
import { OverlayProvider } from '@/components/ui';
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
        <StatusBar style="light" />
        <OverlayProvider>
          <ConsentGate>
            {hasConsented && (
              <>
                <DemoMark>
                  <OfflineBanner>
                    <RootStack />
                  </OfflineBanner>
                </DemoMark>
                {user && <AccountServices key={user.id} user={user} />}
              </>
            )}
          </ConsentGate>
        </OverlayProvider>
      </View>
    </View>
  );
}
