import { useEffect } from 'react';
import { AccessibilityInfo, Pressable, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { TONES } from './tones';

const show = (type, visibilityTime) => (text1, options) =>
  Toast.show({ type, text1, visibilityTime, ...options });

export const toast = {
  success: show('success', 2500),
  info: show('info', 4000),
  error: show('error', 5000),
};

function ToastCard({ tone, text1, isVisible, onPress, hide }) {
  const { icon: Icon, color } = TONES[tone];
  useEffect(() => {
    if (isVisible) AccessibilityInfo.announceForAccessibility(text1);
  }, [isVisible, text1]);
  if (!isVisible) return null;
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      className="max-w-[76%]"
      onPress={() => {
        hide();
        onPress();
      }}
    >
      <View
        role="alert"
        className="min-h-11 flex-row items-center gap-2 rounded-3xl bg-white px-4 py-2.5"
        style={{ boxShadow: '0 4px 16px rgba(0, 0, 0, 0.25)' }}
      >
        <View>
          <Icon size={20} color={color} />
        </View>
        <Text className="shrink text-sm font-medium text-ink">{text1}</Text>
      </View>
    </Pressable>
  );
}

const CARDS = {
  success: (props) => <ToastCard tone="success" {...props} />,
  info: (props) => <ToastCard tone="info" {...props} />,
  error: (props) => <ToastCard tone="danger" {...props} />,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={CARDS} topOffset={insets.top + 6} />;
}
