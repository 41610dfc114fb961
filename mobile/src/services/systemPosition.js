/** Only Android has a second location service. */
export const readSystemPosition = () => Promise.reject(new Error('No other location service'));
