/** Whether a change may take rights or positions away. */
export const mayTakeAway = ({type, before}) => (type === 'member' ? Boolean(before) : ['session', 'event', 'team', 'bulk', 'unstoredStop'].includes(type));
