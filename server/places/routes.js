import { listOf } from '../../domain/schemas/fields.js';
import {
  cityQuery,
  cityView,
  landmarkQuery,
  landmarkView,
  lineQuery,
  lineView,
  mapQuery,
  mapView,
  stationQuery,
  stationView,
} from '../../domain/schemas/places.js';
import { loadCityIndex, requireCity } from './cities.js';
import { mapAround } from './mapAround.js';
import { listCities, listLandmarks, listLines, listStations } from './placeLists.js';

export default async function placeRoutes(app) {
  const { db } = app.context;

  const get = (url, querystring, view, answer) =>
    app.get(url, { schema: { querystring, response: { 200: view } } }, ({ query }) =>
      answer(query),
    );

  const inNamedCity = (list) => async (query) =>
    list(db, { ...query, city: query.city && (await requireCity(db, query.city)).name });

  get('/cities', cityQuery, listOf(cityView), async (query) =>
    listCities(db, (await loadCityIndex(db)).search(query.q), query),
  );
  get('/lines', lineQuery, listOf(lineView), inNamedCity(listLines));
  get('/stations', stationQuery, listOf(stationView), inNamedCity(listStations));
  get('/landmarks', landmarkQuery, listOf(landmarkView), inNamedCity(listLandmarks));
  get('/map', mapQuery, mapView, (point) => mapAround(db, point));
}
