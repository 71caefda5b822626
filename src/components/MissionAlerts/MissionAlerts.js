export const MissionAlerts = () => null;
