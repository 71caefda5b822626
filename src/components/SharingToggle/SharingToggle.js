export const SharingToggle = () => null;
