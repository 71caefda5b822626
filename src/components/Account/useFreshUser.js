import {useEffect} from 'react';
import {useDispatch} from 'react-redux';
import {refreshUser} from '../../reducers/session';

/** Reads the user again, since another device may have changed the account, or a mailed code expired. */
export const useFreshUser = (wanted = true) => {
    const dispatch = useDispatch();

    useEffect(() => {
        if (wanted) {
            dispatch(refreshUser());
        }
    }, [wanted, dispatch]);
};
