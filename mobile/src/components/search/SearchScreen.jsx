import ChevronDown from 'lucide-react-native/icons/chevron-down';
import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import { Pressable, Text } from 'react-native';
import { useDispatch } from 'react-redux';
import { useCity } from '@/components/places';
import { Button, Screen, SearchPill, useFormat } from '@/components/ui';
import { useT } from '@/locales';
import { keywordUsed } from '@/store/searchState';
import { colors } from '@/styles/colors';
import { PlacePrompt } from './PlacePrompt';
import { SearchResults } from './SearchResults';
import { SearchSheets } from './SearchSheets';
import { SearchToolbar } from './SearchToolbar';
import { useCriteria } from './useCriteria';
import { usePlaceChoice } from './usePlaceChoice';

function CityButton({ name, onPress }) {
  const t = useT();
  const { placeName } = useFormat();
  const city = useCity(name);
  const label = city ? placeName(city) : (name ?? t('search.allCities'));
  return (
    <Pressable
      role="button"
      aria-label={t('search.city', { name: label })}
      onPress={onPress}
      className="min-h-11 min-w-11 max-w-28 flex-row items-center gap-0.5 pr-2.5 active:opacity-60"
    >
      <Text numberOfLines={1} className="shrink text-sm font-bold text-ink">
        {label}
      </Text>
      <ChevronDown size={15} color={colors.ink} />
    </Pressable>
  );
}

export function SearchScreen() {
  const t = useT();
  const dispatch = useDispatch();
  const search = useCriteria();
  const places = usePlaceChoice(search);
  const { criteria, change, area, params } = search;

  return (
    <Screen
      tab
      scroll={false}
      title={t('common.tabs.search')}
      actions={
        <Button
          small
          variant="text-white"
          icon={criteria.showsMap ? List : MapIcon}
          label={t(criteria.showsMap ? 'search.showList' : 'search.showMap')}
          onPress={() => change({ showsMap: !criteria.showsMap })}
        />
      }
      header={
        <SearchPill
          label={t('search.keyword')}
          value={criteria.keyword}
          onChange={(keyword) => change({ keyword })}
          onSubmit={(keyword) => dispatch(keywordUsed(keyword))}
          left={<CityButton name={criteria.city} onPress={() => places.open('city')} />}
        />
      }
      toolbar={<SearchToolbar search={search} places={places} />}
    >
      {area ? (
        // A new search starts at the top of its list, with no pin chosen.
        <SearchResults key={JSON.stringify(params)} search={search} />
      ) : (
        <PlacePrompt search={search} places={places} />
      )}
      <SearchSheets search={search} places={places} />
    </Screen>
  );
}
