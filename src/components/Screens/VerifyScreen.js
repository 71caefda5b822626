export const VerifyScreen = () => null;
