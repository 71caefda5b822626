export const LayersScreen = () => null;
