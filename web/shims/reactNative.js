export * from 'react-native-web';

// react-native-modal needs both, and the browser has neither.
export const BackHandler = {addEventListener: () => ({remove: () => {}})};
export const InteractionManager = {createInteractionHandle: () => 0, clearInteractionHandle: () => {}};
