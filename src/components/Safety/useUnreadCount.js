import {useSelector} from 'react-redux';
import {selectUnreadNotices} from '../../reducers/safety';

export const useUnreadCount = (eventId) => useSelector((state) => selectUnreadNotices(state, eventId).length);
