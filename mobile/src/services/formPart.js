/** React Native's FormData reads the file from its `uri` while it sends. */
export const toFormPart = async ({ uri, name, type }) => ({ uri, name, type });
