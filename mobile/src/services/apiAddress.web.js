/** The server that answers the API also serves the web app. */
export const apiAddress = () => window.location.origin;
