import { Stack } from 'expo-router';
import { Platform } from 'react-native';
import { colors } from '@/styles/colors';
import { RouteGuard } from './RouteGuard';
import { ScreenFrame } from './ScreenFrame';

const screenOptions = {
  headerShown: false,
  contentStyle: { backgroundColor: colors.ground },
  // Otherwise a browser takes the screen below out of the layout, and its list loses its place.
  ...Platform.select({ web: { presentation: 'transparentModal' } }),
};

const screenLayout = ({ route, navigation, children }) => (
  <RouteGuard route={route} navigation={navigation}>
    <ScreenFrame>{children}</ScreenFrame>
  </RouteGuard>
);

/** Every screen but the tabs themselves is in this one stack, so Back always retraces the way. */
export const RootStack = () => <Stack screenOptions={screenOptions} screenLayout={screenLayout} />;
