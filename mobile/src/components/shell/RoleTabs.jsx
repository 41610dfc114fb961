import { Tabs } from 'expo-router';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useT } from '@/locales';
import { colors } from '@/styles/colors';
import { formatCount } from '@/utils/format';
import { ScreenFrame } from './ScreenFrame';

const BAR_HEIGHT = 58;

const screenLayout = ({ children }) => <ScreenFrame>{children}</ScreenFrame>;

/** `tabs` is a list of `{name, title, icon, unread?}`, where `name` is a route file's. */
export function RoleTabs({ tabs }) {
  const t = useT();
  const { bottom } = useSafeAreaInsets();

  const optionsOf = ({ title, icon: Icon, unread }) => ({
    title,
    tabBarIcon: ({ color, focused }) => (
      <Icon size={24} color={color} strokeWidth={focused ? 2.4 : 1.8} />
    ),
    tabBarBadge: formatCount(unread) || undefined,
    tabBarAccessibilityLabel: unread ? t('common.tabs.withUnread', { title, unread }) : title,
  });

  return (
    <Tabs
      screenLayout={screenLayout}
      screenOptions={{
        headerShown: false,
        sceneStyle: { backgroundColor: colors.ground },
        tabBarStyle: {
          backgroundColor: colors.ink,
          borderTopWidth: 0,
          height: BAR_HEIGHT + bottom,
        },
        tabBarItemStyle: { paddingTop: 2 },
        tabBarActiveTintColor: colors.white,
        tabBarInactiveTintColor: colors['on-ink'],
        // The bar's height is fixed, so larger labels would be cut off.
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: {
          fontFamily: 'System',
          fontSize: 11,
          lineHeight: 15,
          marginHorizontal: -5,
          maxWidth: '130%',
        },
        // Otherwise the badge is no wider than the icon, which cuts "99+" short.
        tabBarBadgeStyle: {
          maxWidth: 40,
          backgroundColor: colors.link,
          color: colors.white,
          fontSize: 11,
        },
      }}
    >
      {tabs.map((tab) => (
        <Tabs.Screen key={tab.name} name={tab.name} options={optionsOf(tab)} />
      ))}
    </Tabs>
  );
}
