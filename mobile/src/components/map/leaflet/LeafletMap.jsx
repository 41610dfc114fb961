'use dom';

import 'leaflet/dist/leaflet.css';
import './map.css';
import L from 'leaflet';
import { useEffect, useRef, useState } from 'react';
import { colors } from '@/styles/colors';
import { drawArea, drawGrid, drawLines, drawPins, drawPlaces, drawPoint } from './layers';

const COLOR_VARIABLES = Object.fromEntries(
  Object.entries(colors).map(([name, value]) => [`--${name}`, value]),
);
const toPoint = (position) => ({ lat: position.lat, lng: position.wrap().lng });

/** Keeps `draw(layer, map, input)` on the map, redrawn when `input` changes or on `mapEvent`. */
function useLayer(map, draw, input, mapEvent = '') {
  // Props that cross into a web view arrive as new objects each time, so compare by content.
  const json = JSON.stringify(input);
  useEffect(() => {
    if (!map) return undefined;
    const layer = L.layerGroup().addTo(map);
    const content = JSON.parse(json);
    const redraw = () => draw(layer.clearLayers(), map, content);
    redraw();
    map.on(mapEvent, redraw);
    return () => {
      map.off({ [mapEvent]: redraw });
      layer.remove();
    };
  }, [map, draw, json, mapEvent]);
}

export default function LeafletMap({
  frame,
  center,
  radiusKm,
  point,
  pins,
  selectedId,
  places,
  words,
  still,
  label,
  onPinPress,
  onPick,
  onMove,
}) {
  const element = useRef(null);
  const [map, setMap] = useState(null);
  const { south, west, north, east } = frame;

  useEffect(() => {
    const created = L.map(element.current, {
      attributionControl: false,
      zoomControl: false,
      // An animation that outlives its screen makes Leaflet throw.
      zoomAnimation: false,
      inertia: false,
      zoomSnap: 0.25,
      minZoom: 3,
      maxZoom: 18,
    }).setView([0, 0], 3);
    L.control.scale({ imperial: false, maxWidth: 80 }).addTo(created);
    setMap(created);
    return () => created.remove();
  }, []);

  useEffect(() => {
    if (!map) return undefined;
    let framed = false;
    // A map in a sheet or on a hidden screen has no size at first.
    const observer = new ResizeObserver(([{ contentRect }]) => {
      if (contentRect.height === 0) return;
      map.invalidateSize();
      if (!framed) map.fitBounds(L.latLngBounds([south, west], [north, east]), { animate: false });
      framed = true;
    });
    observer.observe(element.current);
    return () => observer.disconnect();
  }, [map, south, west, north, east]);

  useEffect(() => {
    if (!map) return undefined;
    const handlers = {
      click: (event) => onPick?.(toPoint(event.latlng)),
      keypress: ({ originalEvent }) =>
        originalEvent.key === 'Enter' && onPick?.(toPoint(map.getCenter())),
      pinpress: ({ ids }) => onPinPress?.(ids[0], ids),
      moveend: () => onMove(toPoint(map.getCenter())),
    };
    map.on(handlers);
    return () => map.off(handlers);
  }, [map, onPick, onPinPress, onMove]);

  const { lines, ...named } = places;
  useLayer(map, drawGrid, null);
  useLayer(map, drawLines, lines);
  useLayer(map, drawArea, { center, radiusKm });
  useLayer(map, drawPlaces, { ...named, point, pins }, 'moveend');
  useLayer(map, drawPins, { pins, selectedId, many: words.jobs }, 'zoomend');
  useLayer(map, drawPoint, { point });

  return (
    <div className="place-map" style={COLOR_VARIABLES}>
      <div ref={element} role="application" aria-label={label} />
      <div className="place-map-credits">{words.credits.join('\n')}</div>
      {!still && (
        <div className="place-map-zoom">
          <button type="button" aria-label={words.zoomIn} onClick={() => map.zoomIn()}>
            +
          </button>
          <button type="button" aria-label={words.zoomOut} onClick={() => map.zoomOut()}>
            −
          </button>
        </div>
      )}
    </div>
  );
}
