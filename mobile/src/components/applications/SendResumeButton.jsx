export const SendResumeButton = () => null;
