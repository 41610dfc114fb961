export const LiveConnection = () => null;
