export const MissionImportScreen = () => null;
