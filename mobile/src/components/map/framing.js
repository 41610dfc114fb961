const KM_PER_DEGREE = 111.2;
const DEFAULT_REACH_KM = 1.2;
const ALL_OF_CHINA = { south: 20, west: 98, north: 46, east: 126 };

function boxAround({ lat, lng }, km) {
  const height = km / KM_PER_DEGREE;
  const width = height / Math.cos((lat * Math.PI) / 180);
  return { south: lat - height, west: lng - width, north: lat + height, east: lng + width };
}

/** What the map shows at first: the circle or the place, else all the pins. */
export function frameOf({ center, point, radiusKm, reachKm, pins }) {
  const middle = center ?? point;
  if (middle) return boxAround(middle, radiusKm ? radiusKm * 1.08 : (reachKm ?? DEFAULT_REACH_KM));
  if (pins.length === 0) return ALL_OF_CHINA;
  const boxes = pins.map((pin) => boxAround(pin, DEFAULT_REACH_KM));
  const edge = (pick, side) => pick(...boxes.map((box) => box[side]));
  return {
    south: edge(Math.min, 'south'),
    west: edge(Math.min, 'west'),
    north: edge(Math.max, 'north'),
    east: edge(Math.max, 'east'),
  };
}

export const middleOf = ({ south, west, north, east }) => ({
  lat: (south + north) / 2,
  lng: (west + east) / 2,
});

/** Pins that would cover each other become one, which stands where the first of them does. */
export function groupPins(pins, areTogether) {
  const groups = [];
  for (const pin of pins) {
    const group = groups.find(({ first }) => areTogether(first, pin));
    if (group) group.ids.push(pin.id);
    else groups.push({ first: pin, ids: [pin.id] });
  }
  return groups;
}
