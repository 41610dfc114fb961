export { PinField } from './PinField';
export { PlaceMap } from './PlaceMap';
export { PointPicker } from './PointPicker';
export { useLocate } from './useLocate';
