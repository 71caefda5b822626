export * from 'react-native-web';
export {BackHandler} from './backHandler';
export {Text, TextInput, useWindowDimensions} from './textScale';

// react-native-modal needs it, and the browser has none.
export const InteractionManager = {createInteractionHandle: () => 0, clearInteractionHandle: () => {}};
