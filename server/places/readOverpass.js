import { CITIES } from '../../domain/cities/index.js';
import { distanceKm } from '../../domain/distance.js';

const METRO_ROUTES = ['subway', 'light_rail', 'monorail'];

const chineseName = (tags = {}) => tags['name:zh-Hans'] ?? tags['name:zh'] ?? tags.name;

/** "上海地铁1号线：莘庄 → 富锦路" is one direction of 1号线. */
function lineNameOf(tags) {
  const name = (chineseName(tags) ?? tags.ref ?? '').split(/[:：(（]/)[0].trim();
  return name.replace(/^.{0,5}?(地铁|轨道交通)\s*(?=.)/, '');
}

/** The city that the route's network or name begins with, else the one nearest to its middle. */
function cityOf(tags, stops) {
  const labels = [tags['network:zh'], tags.network, chineseName(tags)].filter(Boolean);
  const named = CITIES.find(({ name }) =>
    labels.some((label) => new RegExp(`^${name}市?(地铁|轨道)`).test(label)),
  );
  const middle = stops[Math.floor(stops.length / 2)];
  const nearer = (a, b) => (distanceKm(b, middle) < distanceKm(a, middle) ? b : a);
  return (named ?? CITIES.reduce(nearer)).name;
}

function stopsOf(route, nodes) {
  return (route.members ?? [])
    .filter(({ type, role }) => type === 'node' && /^(stop|station|$)/.test(role ?? ''))
    .flatMap(({ ref }) => {
      const node = nodes.get(ref);
      if (!node) {
        throw new Error(
          `Relation ${route.id}: its stop ${ref} is not in the file. Use the query in docs/places.md.`,
        );
      }
      const name = chineseName(node.tags);
      const stop = { name, nameEn: node.tags?.['name:en'], lat: node.lat, lng: node.lon };
      return name ? [{ ...stop, where: `Node ${ref}` }] : [];
    });
}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new Error('The file is not valid JSON. The download may have been cut short.', { cause });
  }
}

/** Station rows from an Overpass JSON export of route relations and their stops. */
export function readOverpass(text) {
  const { elements, remark } = parseJson(text);
  if (!Array.isArray(elements))
    throw new Error('This JSON is not an Overpass export: it has no "elements".');
  // Overpass reports a timeout this way, beside the part that it had found.
  if (remark) throw new Error(`The export is incomplete. Overpass said: ${remark}`);

  const nodes = new Map();
  for (const node of elements.filter(({ type }) => type === 'node')) {
    nodes.set(node.id, { ...nodes.get(node.id), ...node });
  }
  const routes = elements
    .filter(({ type, tags }) => type === 'relation' && METRO_ROUTES.includes(tags?.route))
    .map((route) => ({ ...route, line: lineNameOf(route.tags), stops: stopsOf(route, nodes) }))
    .filter(({ stops }) => stops.length > 0)
    .sort(
      (a, b) =>
        a.line.localeCompare(b.line, 'zh', { numeric: true }) || b.stops.length - a.stops.length,
    );

  // A line's longest route is its trunk. Its other routes add only the stops that are new.
  const rowsByLine = new Map();
  for (const { id, tags, line, stops } of routes) {
    const city = cityOf(tags, stops);
    const rows = rowsByLine.get(`${city}/${line}`) ?? [];
    rowsByLine.set(`${city}/${line}`, rows);
    for (const stop of stops) {
      if (rows.some(({ name }) => name === stop.name)) continue;
      rows.push({ ...stop, city, line, seq: rows.length + 1, branch: String(id) });
    }
  }
  return { kind: 'stations', rows: [...rowsByLine.values()].flat() };
}
