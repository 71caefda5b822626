import {useState} from 'react';
import {useSelector} from 'react-redux';
import {selectRefusedWrites} from '../reducers/selectors';

/** The refused write that the Outbox has opened this screen for, as `refusedId`. Give it to `useForm` as `reopened`. */
export const useRefusedWrite = (refusedId) => {
    const listed = useSelector((state) => refusedId && selectRefusedWrites(state).find(({id}) => id === refusedId));

    // It leaves the list when the form is saved, a moment before the form closes.
    return useState(listed)[0];
};
