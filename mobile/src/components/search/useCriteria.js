import { useDispatch, useSelector } from 'react-redux';
import { LANDMARK_RADIUS_KM, STATION_RADIUS_KM } from '@domain/distance.js';
import { useGetResumeQuery } from '@/store/resumeApi';
import { criteriaChanged, selectCriteria } from '@/store/searchState';

/** Where the chosen mode searches, for the API and for the map; null until a place is chosen. */
function areaOf({ mode, city, origin, radiusKm, station, line, landmark }) {
  if (mode === 'anywhere') return { params: { city: city ?? undefined } };
  if (mode === 'nearby' && origin) {
    return { params: { lat: origin.lat, lng: origin.lng, radiusKm }, center: origin, radiusKm };
  }
  if (mode === 'metro' && line) return { params: { lineId: line.id } };
  if (mode === 'metro' && station) {
    return { params: { stationId: station.id }, center: station, radiusKm: STATION_RADIUS_KM };
  }
  if (mode === 'landmark' && landmark) {
    return { params: { landmarkId: landmark.id }, center: landmark, radiusKm: LANDMARK_RADIUS_KM };
  }
  return null;
}

function homeOf(resume) {
  const home =
    resume?.homeLat == null ? resume?.station : { lat: resume.homeLat, lng: resume.homeLng };
  return home ? { lat: home.lat, lng: home.lng, source: 'home' } : null;
}

/** The search as it stands, with the `params` that ask for it once it is complete. */
export function useCriteria() {
  const dispatch = useDispatch();
  const chosen = useSelector(selectCriteria);
  const resume = useGetResumeQuery();
  const followsOwnCity = chosen.city === undefined;
  const criteria = { ...chosen, city: followsOwnCity ? (resume.data?.city ?? null) : chosen.city };
  const area = areaOf(criteria);
  const awaitsCity = followsOwnCity && resume.isLoading;

  return {
    criteria,
    area,
    home: homeOf(resume.data),
    change: (changes) => dispatch(criteriaChanged(changes)),
    params: area &&
      !awaitsCity && {
        ...area.params,
        q: criteria.keyword || undefined,
        category: criteria.category ?? undefined,
        payMin: criteria.payMin ?? undefined,
        tags: criteria.tags.join() || undefined,
      },
  };
}
