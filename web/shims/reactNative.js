export * from 'react-native-web';
export {BackHandler} from './backHandler';

// react-native-modal needs it, and the browser has none.
export const InteractionManager = {createInteractionHandle: () => 0, clearInteractionHandle: () => {}};
