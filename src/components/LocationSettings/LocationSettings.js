export const LocationSettings = () => null;
