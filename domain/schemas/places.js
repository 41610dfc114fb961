import * as z from 'zod';
import { LIMITS } from '../limits.js';
import { id, latitude, longitude, optionalText, pageQuery, typedNumber } from './fields.js';

const typedName = optionalText(LIMITS.keyword).optional();

export const cityQuery = pageQuery.extend({ q: typedName });
export const lineQuery = pageQuery.extend({ city: typedName });
export const landmarkQuery = lineQuery.extend({ q: typedName });
export const stationQuery = landmarkQuery.extend({ lineId: optionalText(64).optional() });
export const mapQuery = z.object({ lat: typedNumber(latitude), lng: typedNumber(longitude) });

const namedPoint = z.object({
  name: z.string(),
  nameEn: z.string().nullable(),
  lat: z.number(),
  lng: z.number(),
});

export const cityView = namedPoint.extend({
  districts: z.array(z.string()),
  hasMetro: z.boolean(),
  hasLandmarks: z.boolean(),
});
export const lineView = z.object({ id, name: z.string() });
export const stationView = namedPoint.extend({ id, city: z.string(), lines: z.array(lineView) });
export const landmarkView = namedPoint.extend({ id, city: z.string(), kind: z.string() });

export const mapView = z.object({
  lines: z.array(lineView.extend({ paths: z.array(z.array(z.array(z.number()))) })),
  stations: z.array(namedPoint.extend({ id })),
  landmarks: z.array(landmarkView),
  towns: z.array(namedPoint),
});
