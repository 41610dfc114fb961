import MapPin from 'lucide-react-native/icons/map-pin';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Pressable, Text, View } from 'react-native';
import { FieldFrame } from '@/components/form';
import { nearestCity } from '@/components/places';
import { Chip } from '@/components/ui';
import { useT } from '@/locales';
import { colors } from '@/styles/colors';
import { PlaceMap } from './PlaceMap';
import { PlaceShortcuts } from './PlaceShortcuts';
import { PointPicker } from './PointPicker';

/** Holds the form's `lat` and `lng`. */
export function PinField({ form, city, onPlace, ...frame }) {
  const t = useT();
  const [picking, setPicking] = useState(false);
  const lat = useController({ control: form.control, name: 'lat' });
  const lng = useController({ control: form.control, name: 'lng' });
  const point =
    lat.field.value == null || lng.field.value == null
      ? undefined
      : { lat: lat.field.value, lng: lng.field.value };
  const error = lat.fieldState.error ?? lng.fieldState.error;

  function setPlace(place) {
    lat.field.onChange(place?.lat ?? null);
    lng.field.onChange(place?.lng ?? null);
    form.clearErrors(['lat', 'lng']);
    onPlace?.(place);
  }

  return (
    <FieldFrame
      ref={lat.field.ref}
      error={error && (point ? error.message : t('places.pin.required'))}
      {...frame}
    >
      <Pressable
        role="button"
        aria-label={t(point ? 'places.pin.move' : 'places.pin.title')}
        onPress={() => setPicking(true)}
        className={`overflow-hidden rounded-2xl border active:opacity-70 ${error ? 'border-danger' : 'border-outline'}`}
      >
        {point && <PlaceMap still point={point} className="h-40" />}
        <View
          className={`flex-row items-center justify-center gap-2 px-4 ${point ? 'min-h-11 bg-white' : 'min-h-24 bg-land'}`}
        >
          <MapPin size={18} color={colors.ink} />
          <Text className="shrink text-base font-medium text-ink">
            {t(point ? 'places.pin.move' : 'places.pin.title')}
          </Text>
        </View>
      </Pressable>
      <PlaceShortcuts city={city || (point && nearestCity(point).name)} onPick={setPlace}>
        {frame.optional && point && (
          <Chip icon={X} label={t('places.pin.clear')} onPress={() => setPlace(null)} />
        )}
      </PlaceShortcuts>
      <PointPicker
        open={picking}
        city={city}
        point={point}
        onPick={setPlace}
        onClose={() => setPicking(false)}
      />
    </FieldFrame>
  );
}
