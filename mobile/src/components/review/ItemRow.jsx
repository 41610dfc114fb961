import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { router } from 'expo-router';
import { Text, View } from 'react-native';
import { CompanyAvatar } from '@/components/jobs';
import { Card } from '@/components/ui';
import { colors } from '@/styles/colors';

/** A row of any of the reviewer's lists. Its children are pills. */
export function ItemRow({ path, company, title, detail, note, children }) {
  return (
    <Card
      testID="review-row"
      className="flex-row items-center gap-3"
      onPress={() => router.push(path)}
    >
      <View className="self-start">
        <CompanyAvatar company={{ name: company }} />
      </View>
      <View className="flex-1 gap-0.5">
        <Text numberOfLines={2} className="text-lg font-bold text-ink">
          {title}
        </Text>
        <Text numberOfLines={2} className="text-sm text-body">
          {detail}
        </Text>
        <View className="mt-1 flex-row flex-wrap items-center gap-1.5">
          {children}
          <Text className="text-sm text-muted">{note}</Text>
        </View>
      </View>
      <ChevronRight size={18} color={colors.outline} />
    </Card>
  );
}
