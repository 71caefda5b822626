export const VerificationScreen = () => null;
