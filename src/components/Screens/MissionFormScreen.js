export const MissionFormScreen = () => null;
