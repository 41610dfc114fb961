// A box around China.
export const isServedLatitude = (lat) => lat >= 3 && lat <= 54;
export const isServedLongitude = (lng) => lng >= 73 && lng <= 136;

/** Whether the API accepts the point. */
export const isServed = ({ lat, lng }) => isServedLatitude(lat) && isServedLongitude(lng);
