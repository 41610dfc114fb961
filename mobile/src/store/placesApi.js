import { LIMITS } from '@domain/limits.js';
import { api } from './api';
import { cursorList } from './cursorList';

const HOUR_SECONDS = 3600;
const placeList = (url) =>
  cursorList((params) => ({ url, params: { limit: LIMITS.pageMax, ...params } }), {
    providesTags: ['Place'],
  });

export const placesApi = api.injectEndpoints({
  endpoints: (build) => ({
    cities: build.infiniteQuery(placeList('/cities')),
    lines: build.query({
      query: (city) => ({ url: '/lines', params: { city, limit: LIMITS.pageMax } }),
      providesTags: ['Place'],
    }),
    stations: build.infiniteQuery(placeList('/stations')),
    landmarks: build.infiniteQuery(placeList('/landmarks')),
    mapPlaces: build.query({
      query: ({ lat, lng }) => ({ url: '/map', params: { lat, lng } }),
      providesTags: ['Place'],
      keepUnusedDataFor: HOUR_SECONDS,
    }),
  }),
});

export const {
  useCitiesInfiniteQuery,
  useLinesQuery,
  useStationsInfiniteQuery,
  useLandmarksInfiniteQuery,
  useMapPlacesQuery,
} = placesApi;
