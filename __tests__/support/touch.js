import {fireEvent, within} from '@testing-library/react-native';
import {setRenderResult} from '@testing-library/react-native/build/screen';
import {Overlay} from '../../src/components/Overlay/Overlay.js';
import {eventually} from './phone.js';

// A finger cannot reach behind a dialog, such as one that stays open until the server has answered.
const inReach = (screen) => within(screen.UNSAFE_queryAllByType(Overlay).at(-1) ?? screen.UNSAFE_root);

// In one step, since an event for a control that was replaced meanwhile is dropped.
const findAndFire = ({screen}, name, find, ...event) =>
    eventually(
        () => {
            const control = find(inReach(screen)).at(-1);

            if (!control) {
                throw new Error(`"${name}" is missing, disabled or behind a dialog.`);
            }

            // Testing Library ignores events outside its latest render, so the phone is made the latest first.
            setRenderResult(screen);
            fireEvent(control, ...event);
        },
        {interval: 50},
    );

const fireAtField = (phone, label, ...event) => findAndFire(phone, label, (part) => part.queryAllByLabelText(label), ...event);

/** Presses the control with this accessible name once it is enabled and in reach. The newest wins. */
export const press = (phone, name, role = 'button', ...event) =>
    findAndFire(phone, name, (part) => part.queryAllByRole(role, {name, disabled: false}), 'press', ...event);

let doubleTaps = 0;

/** Two taps on one spot, 150 ms apart by the touch screen's clock. `second` names what lies there by then. */
export const doubleTap = async (phone, first, second = first) => {
    const spot = {pageX: 100, pageY: 100 * ++doubleTaps};

    await press(phone, first, 'button', {nativeEvent: {...spot, timestamp: 0}});
    await press(phone, second, 'button', {nativeEvent: {...spot, timestamp: 150}});
};

export const enter = (phone, label, text) => fireAtField(phone, label, 'changeText', text);

/** Unfolds a Select and turns its wheel to the value. */
export const choose = async (phone, label, value) => {
    await press(phone, label);
    await fireAtField(phone, label, 'valueChange', value);
};

// Compares a count, because printing an element on each failed try takes seconds.
export const gone = ({screen}, text) => eventually(() => expect(screen.queryAllByText(text).length).toBe(0));

/** Opens an event from the Event list, and then an entry of its menu. */
export const openFromMenu = async (phone, event, entry) => {
    await press(phone, new RegExp(event.name));
    await press(phone, 'Event menu');
    await press(phone, entry);
};
