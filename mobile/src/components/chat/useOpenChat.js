export const useOpenChat = () => async () => {};
