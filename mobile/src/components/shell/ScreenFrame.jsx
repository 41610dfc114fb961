import { useIsFocused } from '@react-navigation/native';
import { Platform, View } from 'react-native';
import { CrashBoundary } from './CrashBoundary';

// A browser keeps covered screens in the page. Hidden this way they hold their scroll position,
// yet neither the keyboard nor a screen reader can reach them.
const covered = Platform.select({ web: { visibility: 'hidden' } });

export function ScreenFrame({ children }) {
  const focused = useIsFocused();
  return (
    <View className="flex-1" style={focused ? undefined : covered}>
      <CrashBoundary>{children}</CrashBoundary>
    </View>
  );
}
