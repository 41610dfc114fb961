import { Pressable, Text, View } from 'react-native';

export function Card({ onPress, className = '', ...rest }) {
  const look = `rounded-2xl bg-white p-4 ${className}`;
  if (!onPress) return <View className={look} {...rest} />;
  return (
    <Pressable role="button" onPress={onPress} className={`active:opacity-70 ${look}`} {...rest} />
  );
}

export function Section({ title, action, className = '', children }) {
  return (
    <View className={`gap-2 ${className}`}>
      <View className="flex-row items-center justify-between gap-3">
        <Text role="heading" aria-level={2} className="shrink text-lg font-bold text-ink">
          {title}
        </Text>
        {action}
      </View>
      {children}
    </View>
  );
}

export function DetailRow({ label, value, children }) {
  return (
    <View className="flex-row gap-3 py-1.5">
      <Text className="w-24 text-sm leading-6 text-muted">{label}</Text>
      <View className="flex-1">
        {children ?? (
          <Text selectable className="text-base text-ink">
            {value}
          </Text>
        )}
      </View>
    </View>
  );
}
