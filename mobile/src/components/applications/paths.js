// The web app's base is /app, and expo-router cuts that off any link that starts with those
// letters. Naming the route group keeps "/application" from becoming "lication".
export const APPLICATIONS_PATH = '/(seeker)/(tabs)/applications';
export const applicationPath = (id) => `/(seeker)/application/${id}`;
