import {useSelector} from 'react-redux';
import {selectScores} from '../../reducers/selectors';

export const useScores = (eventId) => useSelector((state) => selectScores(state, eventId));
