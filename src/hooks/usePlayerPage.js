import {useSelector} from 'react-redux';
import {playerPageOf} from '../../rules/playerPage';
import {selectServerUrl} from '../reducers/selectors';

export const usePlayerPage = () => playerPageOf(useSelector(selectServerUrl));
