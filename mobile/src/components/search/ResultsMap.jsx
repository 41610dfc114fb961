import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo, useState } from 'react';
import { Text, View } from 'react-native';
import { PlaceMap } from '@/components/map';
import { Button, IconButton, itemsOf, useErrorText, useFormat } from '@/components/ui';
import { useT } from '@/locales';

/** Steps through the jobs that share one pin. */
function Stepper({ at, count, onStep }) {
  const t = useT();
  return (
    <View className="flex-row items-center justify-between">
      <IconButton
        icon={ChevronLeft}
        label={t('search.map.previous')}
        onPress={() => onStep((at + count - 1) % count)}
      />
      <Text className="shrink text-sm text-body">
        {t('search.map.position', { number: at + 1, total: count })}
      </Text>
      <IconButton
        icon={ChevronRight}
        label={t('search.map.next')}
        onPress={() => onStep((at + 1) % count)}
      />
    </View>
  );
}

export function ResultsMap({ query, area, renderJob }) {
  const t = useT();
  const format = useFormat();
  const errorText = useErrorText();
  const [{ ids, at }, setChoice] = useState({ ids: [], at: 0 });
  const jobs = useMemo(() => itemsOf(query.currentData), [query.currentData]);
  const pins = useMemo(
    () =>
      jobs.map(({ id, lat, lng, title, ...job }) => ({
        id,
        lat,
        lng,
        title,
        label: format.money(job.payMax),
      })),
    [jobs, format],
  );
  const chosen = jobs.find(({ id }) => id === ids[at]);

  return (
    <>
      <View className="min-h-11 flex-row items-center pl-4 pr-1">
        <Text className="flex-1 text-sm text-muted">
          {query.isError ? errorText(query.error) : t('search.map.count', { count: jobs.length })}
        </Text>
        {query.hasNextPage && (
          <Button
            small
            variant="text"
            label={t('search.map.more')}
            busy={query.isFetchingNextPage}
            onPress={() => query.fetchNextPage()}
          />
        )}
      </View>
      <PlaceMap
        className="flex-1"
        center={area.center}
        radiusKm={area.radiusKm}
        pins={pins}
        selectedId={chosen?.id}
        onPinPress={(id, together) => setChoice({ ids: together, at: together.indexOf(id) })}
      />
      {chosen && (
        <View className={`px-3 pb-2.5 ${ids.length > 1 ? '' : 'pt-2.5'}`}>
          {ids.length > 1 && (
            <Stepper at={at} count={ids.length} onStep={(next) => setChoice({ ids, at: next })} />
          )}
          {renderJob(chosen)}
        </View>
      )}
    </>
  );
}
