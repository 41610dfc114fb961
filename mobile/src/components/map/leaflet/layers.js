import L from 'leaflet';
import { colors } from '@/styles/colors';
import mark from '@/styles/mark.json';
import { lineColor } from '../../places/lineColor';
import { groupPins } from '../framing';

const PIN_SIZE = { x: 66, y: 40 };
const MAX_LABELS = 90;
const STATIONS_FROM_ZOOM = 10.5;
const LANDMARKS_FROM_ZOOM = 12;

/** Names go in through `textContent`: Leaflet would read a string as HTML. */
function textElement(tag, className, text = '') {
  return Object.assign(document.createElement(tag), { className, textContent: text });
}

function addElement(layer, position, html, zIndexOffset = 0) {
  const icon = L.divIcon({ html, className: '', iconSize: [0, 0] });
  L.marker(position, { icon, zIndexOffset, interactive: false, keyboard: false }).addTo(layer);
}

// Empty tiles that map.css rules with a grid, so that panning shows even where we know no places.
const Grid = L.GridLayer.extend({ createTile: () => textElement('div', 'place-map-grid') });

export function drawGrid(layer) {
  new Grid().addTo(layer);
}

export function drawLines(layer, _map, lines) {
  for (const { name, paths } of lines) {
    L.polyline(paths, { color: colors.white, weight: 7, interactive: false }).addTo(layer);
    L.polyline(paths, {
      color: lineColor(name),
      weight: 3.5,
      opacity: 0.7,
      interactive: false,
    }).addTo(layer);
  }
}

export function drawArea(layer, _map, { center, radiusKm }) {
  if (!center || !radiusKm) return;
  const look = { color: colors.link, weight: 1.5, fillOpacity: 0.06, interactive: false };
  L.circle(center, { ...look, radius: radiusKm * 1000 }).addTo(layer);
  addElement(layer, center, textElement('span', 'place-map-centre'), 1000);
}

const labelWidth = (name) =>
  [...name].reduce((width, letter) => width + (letter > '\u2e7f' ? 12 : 6.5), 8);

/** Stations, landmarks and towns in view, nearest the middle first, named where there is room. */
export function drawPlaces(layer, map, { stations, landmarks, towns, point, pins }) {
  const view = map.getBounds().pad(0.3);
  const middle = map.getCenter();
  const zoom = map.getZoom();
  const visible = (places, kind) =>
    places
      .filter((place) => view.contains(place))
      .map((place) => ({ ...place, kind, metres: middle.distanceTo(place) }))
      .sort((a, b) => a.metres - b.metres);
  const boxAt = (place, width, top, bottom) => {
    const { x, y } = map.latLngToLayerPoint(place);
    return L.bounds([x - width / 2, y + top], [x + width / 2, y + bottom]);
  };

  const stops = zoom >= STATIONS_FROM_ZOOM ? visible(stations, 'station') : [];
  for (const stop of stops) {
    const radius = zoom >= LANDMARKS_FROM_ZOOM ? 3.5 : 2;
    L.circleMarker(stop, {
      radius,
      color: colors.body,
      weight: radius / 2.5,
      fillColor: colors.white,
      fillOpacity: 1,
      interactive: false,
    }).addTo(layer);
  }

  const sights = zoom >= LANDMARKS_FROM_ZOOM ? visible(landmarks, 'landmark') : [];
  const areas = visible(towns, 'town');
  const candidates =
    zoom >= LANDMARKS_FROM_ZOOM ? [...stops, ...sights, ...areas] : [...areas, ...stops];
  const taken = pins.map((pin) => boxAt(pin, 48, -12, 12));
  if (point) taken.push(boxAt(point, 30, -36, -6));
  const named = new Set();
  for (const place of candidates) {
    const box = boxAt(place, labelWidth(place.name) + 8, -4, 24);
    if (named.has(place.name) || taken.some((other) => other.overlaps(box))) continue;
    taken.push(box);
    named.add(place.name);
    const text = textElement('span', `place-map-label place-map-${place.kind}`, place.name);
    text.setAttribute('aria-hidden', 'true');
    addElement(layer, place, text);
    if (named.size === MAX_LABELS) break;
  }
}

export function drawPins(layer, map, { pins, selectedId, many }) {
  const placed = pins.map((pin) => ({ ...pin, ...map.project(pin) }));
  const overlap = (a, b) => Math.abs(a.x - b.x) < PIN_SIZE.x && Math.abs(a.y - b.y) < PIN_SIZE.y;
  for (const { first, ids } of groupPins(placed, overlap)) {
    const selected = ids.includes(selectedId);
    const text = ids.length > 1 ? many.replace('#', ids.length) : (first.label ?? first.title);
    const button = textElement('button', 'place-map-pin');
    button.append(textElement('span', '', text));
    button.dataset.testid = 'map-pin';
    button.setAttribute('aria-label', [first.title, text].filter(Boolean).join(', '));
    button.setAttribute('aria-pressed', selected);
    button.addEventListener('click', (event) => {
      event.stopPropagation();
      map.fire('pinpress', { ids });
    });
    addElement(layer, first, button, selected ? 4000 : 2000);
  }
}

export function drawPoint(layer, _map, { point }) {
  if (!point) return;
  const pin = textElement('span', 'place-map-point');
  pin.innerHTML = `<svg viewBox="0 0 100 100"><path d="${mark.pin}"/><circle cx="50" cy="41" r="13"/></svg>`;
  addElement(layer, point, pin, 3000);
}
