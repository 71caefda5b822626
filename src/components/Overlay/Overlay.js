import {useLayoutEffect} from 'react';
import {Keyboard, Platform} from 'react-native';
import Modal from 'react-native-modal';
import {FullWindowOverlay} from 'react-native-screens';

/**
 * react-native-modal, above everything else. On iOS it is a layer of the window and not a presented view controller:
 * UIKit drops a presentation that starts while another ends, as when a menu gives way to a question or to the file picker.
 */
export const Overlay = (props) => {
    // A keyboard that was open before would cover the dialog. In a browser the dialog's own field has the focus by now.
    useLayoutEffect(() => {
        if (Platform.OS !== 'web') {
            Keyboard.dismiss();
        }
    }, []);

    return Platform.OS === 'ios' ? (
        <FullWindowOverlay>
            <Modal isVisible coverScreen={false} {...props} />
        </FullWindowOverlay>
    ) : (
        <Modal isVisible {...props} />
    );
};
