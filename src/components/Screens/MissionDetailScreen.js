export const MissionDetailScreen = () => null;
