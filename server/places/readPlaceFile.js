import { isUtf8 } from 'node:buffer';
import gcoord from 'gcoord';
import * as z from 'zod';
import { findCity } from '../../domain/cities/index.js';
import {
  latitude,
  longitude,
  optionalText,
  text,
  typedNumber,
} from '../../domain/schemas/fields.js';
import { describeIssue, problem } from '../../domain/schemas/problems.js';
import { foldText } from '../../domain/text/fold.js';
import { readCsv } from './readCsv.js';
import { readOverpass } from './readOverpass.js';

export const DATUMS = { wgs84: gcoord.WGS84, gcj02: gcoord.GCJ02, bd09: gcoord.BD09 };

const LONGEST_NAME = 200;

// No coordinate has thousands, so a comma in one is a decimal mark.
const coordinate = (schema) =>
  z.preprocess((cell) => foldText(String(cell)).replace(',', '.'), typedNumber(schema));

// A city that is not known is added, but a misspelt English name must not become one.
const city = text(LONGEST_NAME)
  .transform(
    (name) =>
      findCity(name)?.name ??
      foldText(name)
        .replace(/\s/g, '')
        .replace(/(?<=..)市$/, ''),
  )
  .refine(
    (name) => /^\p{Script=Han}{2,20}$/u.test(name),
    problem({ zh: '请填写城市的中文名。', en: 'This city is not known. Write its Chinese name.' }),
  );

const place = z.object({
  where: z.string(),
  city,
  name: text(LONGEST_NAME),
  nameEn: optionalText(LONGEST_NAME).default(''),
  lat: coordinate(latitude),
  lng: coordinate(longitude),
});
const ROWS = {
  landmarks: place.extend({ kind: optionalText(LONGEST_NAME) }),
  stations: place.extend({
    line: text(LONGEST_NAME),
    seq: typedNumber(z.number().min(0)),
    branch: optionalText(LONGEST_NAME).default(''),
  }),
};

function checkRow(schema, row) {
  const { data, error } = schema.safeParse(row, { reportInput: true });
  if (!error) return data;
  const [issue] = error.issues;
  const [column] = issue.path;
  const value = JSON.stringify(String(row[column] ?? '').slice(0, 40));
  throw new Error(`${row.where}, ${column} ${value}: ${describeIssue(issue, 'en')}`);
}

/** Checks a whole CSV or Overpass file, and gives `{kind, rows}` in WGS-84. */
export function readPlaceFile(bytes, datum = 'wgs84') {
  if (!Object.hasOwn(DATUMS, datum)) {
    throw new Error(`The datum must be one of ${Object.keys(DATUMS).join(', ')}.`);
  }
  // Excel on a Chinese Windows saves CSV as GBK.
  const content = new TextDecoder(isUtf8(bytes) ? 'utf-8' : 'gb18030').decode(bytes);
  if (content.includes('\0')) throw new Error('The file is not CSV text. Save it as "CSV UTF-8".');
  const { kind, rows } = /^\s*[{[]/.test(content) ? readOverpass(content) : readCsv(content);
  if (rows.length === 0) throw new Error(`The file holds no ${kind}.`);

  return {
    kind,
    rows: rows.map((unchecked) => {
      const row = checkRow(ROWS[kind], unchecked);
      const [lng, lat] = gcoord.transform([row.lng, row.lat], DATUMS[datum], gcoord.WGS84);
      return { ...row, lat, lng };
    }),
  };
}
