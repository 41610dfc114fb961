export const SharingNotice = () => null;
