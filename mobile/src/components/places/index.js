export { CityPicker } from './CityPicker';
export { LandmarkPicker } from './LandmarkPicker';
export { CityField, DistrictField } from './placeFields';
export { StationPicker } from './StationPicker';
export { nearestCity, useCity } from './useCity';
export { useLineName } from './useLineName';
