import Hourglass from 'lucide-react-native/icons/hourglass';
import { useEffect } from 'react';
import { Text, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { colors } from '@/styles/colors';

export function WaitingPanel({ title, text, children }) {
  const degrees = useSharedValue(0);
  useEffect(() => {
    degrees.set(withRepeat(withDelay(1400, withTiming(180, { duration: 700 })), -1));
  }, [degrees]);
  const turning = useAnimatedStyle(() => ({ transform: [{ rotate: `${degrees.value}deg` }] }));
  return (
    <View className="grow items-center justify-center gap-3 rounded-2xl bg-ink px-4 py-10">
      <View className="mb-4 h-28 w-28 items-center justify-center rounded-full bg-ink-raised">
        <Animated.View style={turning}>
          <Hourglass size={52} strokeWidth={1.5} color={colors.white} />
        </Animated.View>
      </View>
      <Text role="heading" aria-level={2} className="text-center text-3xl font-medium text-white">
        {title}
      </Text>
      <Text className="max-w-xs text-center text-base text-on-ink">{text}</Text>
      {children && <View className="mt-5 gap-3 self-stretch">{children}</View>}
    </View>
  );
}
