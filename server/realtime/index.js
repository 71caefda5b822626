export const attachRealtime = () => {};
