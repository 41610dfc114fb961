import { Text, View } from 'react-native';
import { colors } from '@/styles/colors';

/** Short statements, each `{icon, title?, text}`. */
export function Points({ points }) {
  return (
    <View className="gap-3.5 rounded-2xl bg-white p-4">
      {points.map(({ icon: Icon, title, text }) => (
        <View key={text} className={`flex-row gap-3 ${title ? '' : 'items-center'}`}>
          <View className="h-9 w-9 items-center justify-center rounded-full bg-ground">
            <Icon size={18} color={colors.ink} />
          </View>
          <View className="flex-1 gap-0.5">
            {Boolean(title) && <Text className="text-base font-bold text-ink">{title}</Text>}
            <Text className={title ? 'text-base text-body' : 'text-sm text-ink'}>{text}</Text>
          </View>
        </View>
      ))}
    </View>
  );
}
