import { useState } from 'react';
import { Text, View } from 'react-native';
import { CITIES } from '@domain/cities/index.js';
import { isServed } from '@domain/servedArea.js';
import { CityPicker, nearestCity, useCity } from '@/components/places';
import { Button, Chip, Sheet, useFormat } from '@/components/ui';
import { useT } from '@/locales';
import { PlaceMap } from './PlaceMap';
import { PlaceShortcuts } from './PlaceShortcuts';

const CITY_REACH_KM = 5;

function OpenPointPicker({ onClose, onPick, city: givenCity, point: givenPoint, title }) {
  const t = useT();
  const { placeName } = useFormat();
  const start = givenPoint?.lat == null ? undefined : givenPoint;
  const [cityName, setCityName] = useState(
    givenCity || (start ? nearestCity(start) : CITIES[0]).name,
  );
  const [choosingCity, setChoosingCity] = useState(false);
  // The map moves to a place that was looked up, and stays put under a tap.
  const [focus, setFocus] = useState(start);
  const [point, setPoint] = useState(start);
  const city = useCity(cityName);
  const abroad = point && !isServed(point);

  function jumpTo(place) {
    setFocus(place);
    setPoint(place);
  }
  function accept() {
    onPick({ lat: point.lat, lng: point.lng });
    onClose();
  }

  return (
    <Sheet
      open
      tall
      scroll={false}
      title={title ?? t('places.pin.title')}
      onClose={onClose}
      footer={<Button label={t('places.pin.use')} disabled={!point || abroad} onPress={accept} />}
    >
      <View className="gap-1 px-4 pb-2">
        <Text className={`text-sm ${abroad ? 'text-danger' : 'text-muted'}`}>
          {t(abroad ? 'places.pin.abroad' : 'places.pin.hint')}
        </Text>
        <PlaceShortcuts city={cityName} onPick={jumpTo}>
          {!givenCity && (
            <Chip
              dropdown
              label={city ? placeName(city) : t('places.city.title')}
              onPress={() => setChoosingCity(true)}
            />
          )}
        </PlaceShortcuts>
      </View>
      <PlaceMap
        className="flex-1"
        center={focus ?? city}
        reachKm={focus ? undefined : CITY_REACH_KM}
        point={point}
        onPick={setPoint}
      />
      <CityPicker
        open={choosingCity}
        value={cityName}
        onClose={() => setChoosingCity(false)}
        onPick={({ name }) => {
          setCityName(name);
          jumpTo(undefined);
        }}
      />
    </Sheet>
  );
}

export function PointPicker({ open, ...props }) {
  return open ? <OpenPointPicker {...props} /> : null;
}
