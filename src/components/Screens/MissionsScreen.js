export const MissionsScreen = () => null;
