import Clipboard from '@react-native-clipboard/clipboard';

export const clipboard = {copy: async (text) => Clipboard.setString(text)};
