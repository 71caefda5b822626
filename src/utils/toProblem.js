/** What the app keeps of a thrown error: plain data that can be stored and shown. */
export const toProblem = ({kind = 'device', status, code = 'failed', message, field}) => ({kind, status, code, message, field});
