import {useSelector} from 'react-redux';
import {selectServerUrl} from '../reducers/selectors';

export const usePlayerPage = () => `${useSelector(selectServerUrl)}/play`;
