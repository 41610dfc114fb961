import { Text, View } from 'react-native';
import { useVocabulary } from './useVocabulary';

export function BenefitTags({ tags, large }) {
  const { tagName } = useVocabulary();
  if (!tags?.length) return null;
  return (
    <View className={`flex-row flex-wrap ${large ? 'gap-1.5' : 'gap-1'}`}>
      {/* Keyed by position, so that a recycled row keeps its views. */}
      {tags.map((tag, at) => (
        <View
          key={at}
          className={`bg-ink ${large ? 'rounded-lg px-2.5 py-1' : 'rounded-md px-1.5 py-0.5'}`}
        >
          <Text className={`font-medium text-white ${large ? 'text-sm' : 'text-xs'}`}>
            {tagName(tag)}
          </Text>
        </View>
      ))}
    </View>
  );
}
