import History from 'lucide-react-native/icons/history';
import { Text, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button, Chip, ChipRow } from '@/components/ui';
import { useT } from '@/locales';
import { recentCleared, selectRecentKeywords } from '@/store/searchState';

export function RecentSearches({ onPick }) {
  const t = useT();
  const dispatch = useDispatch();
  const keywords = useSelector(selectRecentKeywords);
  if (keywords.length === 0) return null;
  return (
    <View className="bg-white pb-1.5">
      <View className="flex-row items-center pl-4 pr-1">
        <Text className="flex-1 text-sm font-bold text-ink">{t('search.recent')}</Text>
        <Button
          small
          variant="text"
          label={t('kit.clear')}
          aria-label={t('search.clearRecent')}
          onPress={() => dispatch(recentCleared())}
        />
      </View>
      <ChipRow scroll>
        {keywords.map((keyword) => (
          <Chip key={keyword} icon={History} label={keyword} onPress={() => onPick(keyword)} />
        ))}
      </ChipRow>
    </View>
  );
}
