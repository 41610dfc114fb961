import Landmark from 'lucide-react-native/icons/landmark';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import TrainFront from 'lucide-react-native/icons/train-front';
import { useState } from 'react';
import { LandmarkPicker, StationPicker } from '@/components/places';
import { Button, Chip, ChipRow, Notice } from '@/components/ui';
import { useT } from '@/locales';
import { useLocate } from './useLocate';

/** The ways to a point other than tapping the map. `onPick` gets `{lat, lng}` or a whole place. */
export function PlaceShortcuts({ city, onPick, children }) {
  const t = useT();
  const { locate, locating } = useLocate();
  const [picker, setPicker] = useState(null);
  const [problem, setProblem] = useState(null);

  function pick(place) {
    setProblem(null);
    onPick(place);
  }
  async function pickPosition() {
    const { point, message } = await locate();
    if (point) pick(point);
    else setProblem(message);
  }
  const sheet = (name) => ({
    city,
    open: picker === name,
    onClose: () => setPicker(null),
    onPick: pick,
  });

  return (
    <>
      <ChipRow>
        <Button
          small
          variant="soft"
          icon={LocateFixed}
          label={t('places.pin.here')}
          busy={locating}
          onPress={pickPosition}
        />
        {Boolean(city) && (
          <>
            <Chip
              icon={TrainFront}
              label={t('places.pin.station')}
              onPress={() => setPicker('station')}
            />
            <Chip
              icon={Landmark}
              label={t('places.pin.landmark')}
              onPress={() => setPicker('landmark')}
            />
          </>
        )}
        {children}
      </ChipRow>
      {problem && <Notice tone="warning" text={problem} />}
      <StationPicker {...sheet('station')} />
      <LandmarkPicker {...sheet('landmark')} />
    </>
  );
}
