import Check from 'lucide-react-native/icons/check';
import SearchX from 'lucide-react-native/icons/search-x';
import { Text, View } from 'react-native';
import { CITIES, searchCities } from '@domain/cities/index.js';
import { Chip, ChipRow, itemsOf, PagedList, Row, useFormat } from '@/components/ui';
import { useLanguage, useT } from '@/locales';
import { useCitiesInfiniteQuery } from '@/store/placesApi';
import { colors } from '@/styles/colors';
import { PickerSheet } from './PickerSheet';

const LARGEST = CITIES.slice(0, 12);
const THE_REST = CITIES.slice(LARGEST.length).sort((a, b) => (a.pinyin < b.pinyin ? -1 : 1));

function Caption({ text }) {
  return <Text className="pt-2 text-sm font-semibold text-muted">{text}</Text>;
}

function CityList({ search, value, anyLabel, onPick }) {
  const t = useT();
  const language = useLanguage();
  const { placeName } = useFormat();
  const builtIn = search ? searchCities(search) : THE_REST;
  // The built-in list works offline; the server also knows cities that the operator imported.
  const asked = useCitiesInfiniteQuery({ q: search }, { skip: !search });
  const imported = search
    ? itemsOf(asked.currentData).filter((city) => !CITIES.some(({ name }) => name === city.name))
    : [];
  const cities = [...builtIn, ...imported];

  const largest = (
    <View className="gap-1 px-4">
      <Caption text={t('places.city.largest')} />
      <ChipRow>
        {Boolean(anyLabel) && (
          <Chip label={anyLabel} selected={!value} onPress={() => onPick(null)} />
        )}
        {LARGEST.map((city) => (
          <Chip
            key={city.name}
            label={placeName(city)}
            selected={city.name === value}
            onPress={() => onPick(city)}
          />
        ))}
      </ChipRow>
      <Caption text={t('places.city.others')} />
    </View>
  );

  return (
    <PagedList
      key={search}
      flush
      refreshable={false}
      query={cities.length > 0 ? { currentData: { items: cities } } : asked}
      items={cities}
      keyOf={(city) => city.name}
      header={search ? null : largest}
      renderItem={(city) => (
        <Row
          label={placeName(city)}
          value={language === 'en' ? city.name : undefined}
          right={city.name === value && <Check size={20} color={colors.ink} />}
          chevron={false}
          onPress={() => onPick(city)}
        />
      )}
      empty={{ icon: SearchX, title: t('places.city.noMatch'), text: t('places.tryAgain') }}
    />
  );
}

export function CityPicker(props) {
  const t = useT();
  return (
    <PickerSheet
      title={t('places.city.title')}
      searchLabel={t('places.city.search')}
      list={CityList}
      {...props}
    />
  );
}
