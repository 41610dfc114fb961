import { parse } from 'csv-parse/sync';
import { foldText } from '../../domain/text/fold.js';

const DELIMITERS = [',', ';', '\t'];
const MOST_TITLE_ROWS = 20;

const HEADINGS = {
  city: ['city', '城市'],
  line: ['line', '线路'],
  seq: ['seq', '序号', '站序'],
  branch: ['branch', '支线'],
  name: ['name', '名称', '站名'],
  nameEn: ['nameen', '英文名'],
  kind: ['kind', '类型'],
  lat: ['lat', 'latitude', '纬度'],
  lng: ['lng', 'lon', 'longitude', '经度'],
};
const NEEDED = {
  stations: ['city', 'line', 'seq', 'name', 'lat', 'lng'],
  landmarks: ['city', 'name', 'kind', 'lat', 'lng'],
};
const EXPECTED = `Stations need ${NEEDED.stations}; landmarks need ${NEEDED.landmarks}.`;

function columnOf(cell) {
  const heading = foldText(cell).replace(/[\s_-]/g, '');
  return Object.keys(HEADINGS).find((column) => HEADINGS[column].includes(heading));
}

const split = (text, options) =>
  parse(text, {
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
    ...options,
  });

/** The heading row is the first that names several known columns, which also tells the delimiter. */
function findHeadings(text) {
  for (const delimiter of DELIMITERS) {
    const top = split(text, { delimiter, to: MOST_TITLE_ROWS, skip_records_with_error: true });
    const index = top.findIndex((cells) => cells.filter(columnOf).length >= 3);
    if (index >= 0) return { delimiter, index, columns: top[index].map(columnOf) };
  }
  throw new Error(`The file has no row of column names. ${EXPECTED}`);
}

function splitRows(text, delimiter) {
  try {
    return split(text, { delimiter });
  } catch (cause) {
    throw new Error(`Row ${cause.records + 1}: a quotation mark is out of place or never closed.`, {
      cause,
    });
  }
}

/** `{kind, rows}`. Each row has its cells as text, and `where` as a spreadsheet would number it. */
export function readCsv(text) {
  const { delimiter, index, columns } = findHeadings(text);
  const kind = columns.includes('line') || columns.includes('seq') ? 'stations' : 'landmarks';
  const missing = NEEDED[kind].find((column) => !columns.includes(column));
  if (missing) throw new Error(`Row ${index + 1}: the column ${missing} is missing. ${EXPECTED}`);
  const twice = columns.find((column, at) => column && columns.indexOf(column) < at);
  if (twice) throw new Error(`Row ${index + 1}: there are two columns for ${twice}.`);

  const rows = splitRows(text, delimiter).flatMap((record, at) => {
    const cells = record.map((cell) => cell.replace(/\s+/g, ' ').trim());
    if (at <= index || !cells.some(Boolean)) return [];
    const where = `Row ${at + 1}`;
    if (cells.slice(columns.length).some(Boolean)) {
      throw new Error(
        `${where}: there are more cells than columns. Quote text that holds "${delimiter}".`,
      );
    }
    const named = columns.flatMap((column, place) =>
      column ? [[column, cells[place] ?? '']] : [],
    );
    return [{ ...Object.fromEntries(named), where }];
  });
  return { kind, rows };
}
