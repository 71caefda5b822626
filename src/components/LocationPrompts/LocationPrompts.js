export const LocationPrompts = () => null;
