import * as z from 'zod';
import { AUDIENCES } from '../privacy/lists.js';
import { text, time } from './fields.js';

const version = text(64);
const key = text(64);
const sentence = text(2000);
const wording = z.union([sentence, z.object({ zh: sentence, en: sentence })]);

const listOfRows = (fields) => z.array(z.object({ key, ...fields })).max(200);

/** What `city-jobs privacy publish` reads. Other fields of a saved `GET /privacy` are ignored. */
export const listsFile = z.object({
  version,
  collected: listOfRows({
    item: wording,
    purpose: wording,
    trigger: wording,
    retention: wording.optional(),
    required: z.boolean().optional(),
    audience: z.enum(AUDIENCES).optional(),
  }),
  shared: listOfRows({
    recipient: wording,
    data: wording,
    purpose: wording,
    how: wording.optional(),
    when: wording.optional(),
  }),
});

export const listsQuery = z.object({
  version: version.optional().meta({ description: 'An earlier version' }),
  languages: z.literal('both').optional().meta({ description: 'Gives each text as {zh, en}' }),
});

export const acceptRequest = z.object({ version });
export const rowParams = z.object({ key });

const published = { version: z.string(), publishedAt: time };
const worded = z.any().meta({ description: 'A string, or {zh, en} with languages=both' });

export const listsView = z.object({
  ...published,
  operator: z.object({ name: z.string().nullable(), contact: z.string().nullable() }),
  versions: z.array(z.object(published)).meta({ description: 'Newest first' }),
  collected: z.array(
    z.object({
      key: z.string(),
      audience: z.enum(AUDIENCES),
      required: z.boolean(),
      item: worded,
      purpose: worded,
      trigger: worded,
      retention: worded,
    }),
  ),
  shared: z.array(
    z.object({
      key: z.string(),
      recipient: worded,
      data: worded,
      purpose: worded,
      how: worded,
      when: worded,
    }),
  ),
});

export const disclosureView = z.object({
  id: z.string(),
  company: z.object({ id: z.string(), name: z.string() }),
  data: z.enum(['resume', 'name', 'phone']),
  occasion: z.string(),
  at: time,
});

export const myDataView = z.object({
  key: z.string(),
  stored: z.boolean().meta({ description: 'False where the server keeps nothing for this row' }),
  groups: z.array(
    z.object({ name: z.string(), records: z.array(z.looseObject({})), more: z.boolean() }),
  ),
});

export const exportView = z.object({
  exportedAt: time,
  userId: z.string(),
  data: z.looseObject({}).meta({ description: 'A list of records for each kind of data' }),
});
