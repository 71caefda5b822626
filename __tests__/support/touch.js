import {fireEvent} from '@testing-library/react-native';
import {setRenderResult} from '@testing-library/react-native/build/screen';
import {eventually} from './phone.js';

// Testing Library ignores events outside its latest render, so the phone is made the latest first.
const fire = ({screen}, elements, ...event) => {
    setRenderResult(screen);
    fireEvent(elements.at(-1), ...event);
};

/** Presses the control with this accessible name once it is enabled. The newest wins, which is a dialog's. */
export const press = async (phone, name, role = 'button') => fire(phone, await phone.screen.findAllByRole(role, {name, disabled: false}), 'press');

export const enter = async (phone, label, text) => fire(phone, await phone.screen.findAllByLabelText(label), 'changeText', text);

/** Unfolds a Select and turns its wheel to the value. */
export const choose = async (phone, label, value) => {
    await press(phone, label);
    fire(phone, await phone.screen.findAllByLabelText(label), 'valueChange', value);
};

// Compares a count, because printing an element on each failed try takes seconds.
export const gone = ({screen}, text) => eventually(() => expect(screen.queryAllByText(text).length).toBe(0));

/** Opens an event from the Event list, and then an entry of its menu. */
export const openFromMenu = async (phone, event, entry) => {
    await press(phone, new RegExp(event.name));
    await press(phone, 'Event menu');
    await press(phone, entry);
};
