import { useState } from 'react';
import { useLocate } from '@/components/map';
import { useLatest } from '@/components/ui/useLatest';

/**
 * The steps that give a mode its place. `picker` names the open sheet, and `afterCity` the one that
 * waits for a city to be chosen.
 */
export function usePlaceChoice({ criteria, change }) {
  const [{ picker, afterCity }, setSheets] = useState({});
  const [locationProblem, setLocationProblem] = useState(null);
  const { locate, locating } = useLocate();

  function open(name) {
    const needsCity = ['metro', 'landmark'].includes(name) && !criteria.city;
    setSheets(needsCity ? { picker: 'city', afterCity: name } : { picker: name });
  }

  // A picker closes itself after a pick, by when the next one may be open.
  const close = (name) => setSheets((sheets) => (sheets.picker === name ? {} : sheets));

  function chooseCity(city) {
    const name = city?.name ?? null;
    if (name !== criteria.city) {
      const mode = name && criteria.mode !== 'nearby' ? criteria.mode : 'anywhere';
      change({ city: name, mode, station: null, line: null, landmark: null });
    }
    if (name && afterCity) setSheets({ picker: afterCity });
  }

  // A slow position must not replace a point that was picked in the meantime.
  const acceptPosition = useLatest((point, originBefore) => {
    if (criteria.origin === originBefore) change({ origin: { ...point, source: 'device' } });
  });

  async function findMe() {
    const { point, message } = await locate();
    setLocationProblem(message ?? null);
    if (point) acceptPosition(point, criteria.origin);
    return message;
  }

  function chooseMode(mode) {
    change({ mode });
    if (mode === 'nearby' && !criteria.origin && !locating && !locationProblem) findMe();
    if (mode === 'metro' && !criteria.station && !criteria.line) open(mode);
    if (mode === 'landmark' && !criteria.landmark) open(mode);
  }

  return { picker, open, close, chooseCity, chooseMode, findMe, locating, locationProblem };
}
