import {fireEvent} from '@testing-library/react-native';
import {eventually} from './phone.js';

/** Presses the control with this accessible name once it is enabled. The newest wins, which is a dialog's. */
export const press = async ({screen}, name, role = 'button') => fireEvent.press((await screen.findAllByRole(role, {name, disabled: false})).at(-1));

export const enter = async ({screen}, label, text) => fireEvent.changeText((await screen.findAllByLabelText(label)).at(-1), text);

export const gone = ({screen}, text) => eventually(() => expect(screen.queryByText(text)).toBeNull());

/** Opens an event from the Event list, and then an entry of its menu. */
export const openFromMenu = async (phone, event, entry) => {
    await press(phone, new RegExp(event.name));
    await press(phone, 'Event menu');
    await press(phone, entry);
};

/** Unfolds a Select and turns its wheel to the value. */
export const choose = async (phone, label, value) => {
    await press(phone, label);
    fireEvent((await phone.screen.findAllByLabelText(label)).at(-1), 'valueChange', value);
};
