import gcoord from 'gcoord';

// A rough outline of the mainland as "lng,lat" corners, close only along Hong Kong and Macao.
// gcoord's own test is a box, which also takes in those two, Taiwan, Korea and Vietnam.
const MAINLAND = `73.4,39.5 75.5,40.7 80.1,42.2 79.9,45 82.5,47.2 87,49.2 91,46.8 91,45.3 96.4,42.8
  105,41.8 111.5,43.8 111.7,45.1 119.5,46.8 115.4,47.9 116.7,49.9 121,53.5 125.8,53.2 127.7,50.2
  131,47.8 135,48.5 133.2,45 131.3,44.9 131.3,42.8 130.6,42.4 129.8,42.9 128.2,41.3 126.3,41.1
  124.3,39.9 123.2,37.5 123.2,29.5 120,25.3 118.2,24.4 116,22.4 114.5,22.4 114.43,22.57
  114.23,22.547 114.16,22.56 114.11,22.528 114.06,22.51 114,22.5 113.87,22.43 113.8,22.2 113.6,22.1
  113.6,22.215 113.533,22.215 113.527,22.18 113.55,22.15 113.55,22.05 111.5,20.5 111,18 108.3,18
  107.9,21.5 106.6,22 106.6,22.9 105.3,23.2 103.9,22.48 101.9,22.3 101.8,21.1 99.9,21.5 97.5,23.8
  97.5,25 98.6,27.5 96.5,28.9 92,27.6 88.9,27.2 85.9,27.9 81,30.1 78.5,31.3 78,35.4 74.5,37`
  .split(/\s+/)
  .map((corner) => corner.split(',').map(Number));

/** A point is inside if a ray from it to the east crosses the outline an odd number of times. */
function isInMainland({ lat, lng }) {
  const crossings = MAINLAND.filter(([lngA, latA], index) => {
    const [lngB, latB] = MAINLAND.at(index - 1);
    return latA > lat !== latB > lat && lng < lngA + ((lat - latA) / (latB - latA)) * (lngB - lngA);
  });
  return crossings.length % 2 === 1;
}

/** Our WGS-84 point as the phone's map wants it: mainland maps are drawn in GCJ-02. */
export function toMapCoordinate({ lat, lng }) {
  const [longitude, latitude] = isInMainland({ lat, lng })
    ? gcoord.transform([lng, lat], gcoord.WGS84, gcoord.GCJ02)
    : [lng, lat];
  return { latitude, longitude };
}

export function fromMapCoordinate({ latitude, longitude }) {
  const [lng, lat] = gcoord.transform([longitude, latitude], gcoord.GCJ02, gcoord.WGS84);
  return isInMainland({ lat, lng }) ? { lat, lng } : { lat: latitude, lng: longitude };
}
