export const OfflineRegionsScreen = () => null;
