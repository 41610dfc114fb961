import '@/styles/global.css';
import { SplashScreen } from 'expo-router';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { AppFrame } from '@/components/shell/AppFrame';
import { StoreProvider } from '@/components/shell/StoreProvider';

SplashScreen.preventAutoHideAsync();

export default function RootLayout() {
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <KeyboardProvider>
        <StoreProvider>
          <AppFrame />
        </StoreProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
