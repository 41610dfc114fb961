import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import { useState } from 'react';
import { Text, View } from 'react-native';
import { CompanyGate } from '@/components/applicants/CompanyGate';
import { FilterBar } from '@/components/applications/FilterBar';
import { useVocabulary } from '@/components/jobs';
import { CityPicker } from '@/components/places';
import { dotted, useResumeText } from '@/components/resume/useResumeText';
import { Avatar, Card, Chip, ChipRow, PagedList, Screen, useFormat } from '@/components/ui';
import { useT } from '@/locales';
import { useGetTalentInfiniteQuery } from '@/store/talentApi';

function TalentRow({ card }) {
  const t = useT();
  const format = useFormat();
  const text = useResumeText(card);
  return (
    <Card
      testID="talent-row"
      className="flex-row gap-3"
      onPress={() => router.push(`/hr/candidate/${card.userId}`)}
    >
      <Avatar />
      <View className="flex-1 gap-0.5">
        <Text className="text-lg font-bold leading-6 text-ink">
          {text.categories || t('talent.anyWork')}
        </Text>
        <Text className="text-sm text-body">{dotted([text.city, text.pay])}</Text>
        <Text className="text-sm text-muted">
          {t('resume.refreshed', { when: format.ago(card.refreshedAt) })}
        </Text>
      </View>
    </Card>
  );
}

function CityFilter({ city, onChange }) {
  const t = useT();
  const format = useFormat();
  const [picking, setPicking] = useState(false);
  return (
    <ChipRow>
      <Chip
        dropdown
        icon={MapPin}
        label={city ? format.placeName(city) : t('talent.allCities')}
        onPress={() => setPicking(true)}
      />
      <CityPicker
        open={picking}
        value={city?.name}
        anyLabel={t('talent.allCities')}
        onPick={onChange}
        onClose={() => setPicking(false)}
      />
    </ChipRow>
  );
}

export function TalentScreen() {
  const t = useT();
  const { categoryOptions } = useVocabulary();
  const [{ city, category }, setFilters] = useState({});
  const query = useGetTalentInfiniteQuery({ city: city?.name, category });
  const clear = { label: t('talent.clear'), variant: 'outline', onPress: () => setFilters({}) };
  return (
    <Screen
      tab
      scroll={false}
      title={t('talent.title')}
      header={
        <CityFilter city={city} onChange={(picked) => setFilters({ city: picked, category })} />
      }
      toolbar={
        <FilterBar
          label={t('talent.category')}
          allLabel={t('talent.allWork')}
          options={categoryOptions}
          value={category}
          onChange={(picked) => setFilters({ city, category: picked })}
        />
      }
    >
      <CompanyGate query={query}>
        <PagedList
          key={`${city?.name} ${category}`}
          query={query}
          keyOf={(card) => card.userId}
          summary={t('talent.order')}
          renderItem={(card) => <TalentRow card={card} />}
          empty={{
            icon: UserRoundSearch,
            title: t('talent.empty.title'),
            text: t('talent.empty.text'),
            action: city || category ? clear : undefined,
          }}
        />
      </CompanyGate>
    </Screen>
  );
}
