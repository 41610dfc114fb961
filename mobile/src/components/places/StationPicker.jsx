import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Route from 'lucide-react-native/icons/route';
import SearchX from 'lucide-react-native/icons/search-x';
import TrainFront from 'lucide-react-native/icons/train-front';
import { useState } from 'react';
import { Pressable, ScrollView, Text, View } from 'react-native';
import { EmptyState, itemsOf, PagedList, QueryView, Row, useFormat } from '@/components/ui';
import { useT } from '@/locales';
import { useLinesQuery, useStationsInfiniteQuery } from '@/store/placesApi';
import { colors } from '@/styles/colors';
import { lineColor } from './lineColor';
import { PickerSheet } from './PickerSheet';
import { useLineName } from './useLineName';

function LineTabs({ lines, current, onChange }) {
  const t = useT();
  const lineName = useLineName();
  return (
    <View className="w-28 bg-ground">
      <ScrollView
        role="tablist"
        aria-label={t('places.station.lines')}
        keyboardShouldPersistTaps="handled"
      >
        {lines.map((line) => {
          const selected = line.id === current.id;
          return (
            <Pressable
              key={line.id}
              role="tab"
              aria-selected={selected}
              onPress={() => onChange(line)}
              className={`min-h-14 flex-row items-center gap-2 py-2 pl-4 pr-1 active:opacity-60 ${selected ? 'bg-white' : ''}`}
            >
              <View
                className="h-4 w-1 rounded-full"
                style={{ backgroundColor: lineColor(line.name) }}
              />
              <Text className={`flex-1 text-sm ${selected ? 'font-bold text-ink' : 'text-body'}`}>
                {lineName(line)}
              </Text>
            </Pressable>
          );
        })}
      </ScrollView>
    </View>
  );
}

/** On a line it is a stop on the track, with the lines to change to; in a search, with all its lines. */
function StationRow({ station, line, onPress }) {
  const t = useT();
  const { placeName } = useFormat();
  const lineName = useLineName();
  const others = station.lines.filter(({ id }) => id !== line?.id);
  const names = others.map(lineName).join(t('kit.listSeparator'));
  const color = line ? lineColor(line.name) : colors.outline;
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="min-h-14 flex-row gap-3 px-4 active:opacity-60"
    >
      <View className="w-5 items-center justify-center">
        {line && (
          <View className="absolute -bottom-px top-0 w-1" style={{ backgroundColor: color }} />
        )}
        {station.lines.length > 1 ? (
          <View className="h-5 w-5 items-center justify-center rounded-full border-2 border-ink bg-white">
            <ArrowLeftRight size={10} strokeWidth={3} color={colors.ink} />
          </View>
        ) : (
          <View
            className="h-3.5 w-3.5 rounded-full border-[3px] bg-white"
            style={{ borderColor: color }}
          />
        )}
      </View>
      <View className="flex-1 justify-center py-2">
        <Text className="text-base text-ink">{placeName(station)}</Text>
        {others.length > 0 && (
          <Text className="text-xs text-muted">
            {line ? t('places.station.change', { lines: names }) : names}
          </Text>
        )}
      </View>
    </Pressable>
  );
}

function Stations({ city, lines, search, onPick, onPickLine }) {
  const t = useT();
  const lineName = useLineName();
  const [chosenLine, setChosenLine] = useState(lines[0]);
  const line = search ? undefined : chosenLine;
  const query = useStationsInfiniteQuery(line ? { city, lineId: line.id } : { city, q: search });
  return (
    <View className="flex-1 flex-row border-t border-hairline">
      {line && <LineTabs lines={lines} current={line} onChange={setChosenLine} />}
      <View className="flex-1">
        <PagedList
          key={line?.id ?? search}
          flush
          refreshable={false}
          query={query}
          header={
            line &&
            onPickLine && (
              <Row
                icon={Route}
                chevron={false}
                label={t('places.station.wholeLine', { line: lineName(line) })}
                onPress={() => onPickLine(line)}
              />
            )
          }
          renderItem={(station) => (
            <StationRow station={station} line={line} onPress={() => onPick(station)} />
          )}
          empty={{ icon: SearchX, title: t('places.station.noMatch'), text: t('places.tryAgain') }}
        />
      </View>
    </View>
  );
}

function Network({ city, instead, ...props }) {
  const t = useT();
  const lines = useLinesQuery(city, { skip: !city });
  if (!city) return <EmptyState icon={TrainFront} title={t('places.cityFirst')} />;
  return (
    <QueryView query={lines}>
      {(data) =>
        itemsOf(data).length > 0 ? (
          <Stations city={city} lines={itemsOf(data)} {...props} />
        ) : (
          <EmptyState
            icon={TrainFront}
            title={t('places.station.none')}
            text={t('places.useMap')}
            action={instead}
          />
        )
      }
    </QueryView>
  );
}

export function StationPicker({ onPickLine, ...props }) {
  const t = useT();
  function pickLine(line) {
    onPickLine(line);
    props.onClose();
  }
  return (
    <PickerSheet
      title={t('places.station.title')}
      searchLabel={t('places.station.search')}
      list={Network}
      onPickLine={onPickLine && pickLine}
      {...props}
    />
  );
}
