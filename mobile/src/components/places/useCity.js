import { CITIES, findCity } from '@domain/cities/index.js';
import { distanceKm } from '@domain/distance.js';
import { itemsOf } from '@/components/ui';
import { useCitiesInfiniteQuery } from '@/store/placesApi';

export const nearestCity = (point) =>
  CITIES.reduce((best, city) => (distanceKm(point, city) < distanceKm(point, best) ? city : best));

/** Only a city that the operator imported takes a request. */
export function useCity(name) {
  const builtIn = findCity(name);
  const { currentData } = useCitiesInfiniteQuery({ q: name }, { skip: !name || Boolean(builtIn) });
  return builtIn ?? itemsOf(currentData).find((city) => city.name === name);
}
