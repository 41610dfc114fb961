import { Text, View } from 'react-native';
import { Screen } from '@/components/ui';

/** One step of signing in: a large title, a line under it, then the step's own controls. */
export function AuthScreen({ title, text, children, ...screenProps }) {
  return (
    <Screen ground="white" className="bg-ink" {...screenProps}>
      <View className="grow gap-5 rounded-t-[40px] bg-white px-6 pb-8 pt-10">
        <View className="mb-2 gap-2">
          <Text
            role="heading"
            aria-level={1}
            maxFontSizeMultiplier={1.3}
            className="text-4xl font-medium text-ink"
          >
            {title}
          </Text>
          <Text className="text-base text-muted">{text}</Text>
        </View>
        {children}
      </View>
    </Screen>
  );
}
