import {useSelector} from 'react-redux';
import {selectRefusedWrites} from '../../reducers/selectors';

/** The new missions and edits from the outbox that the server has refused. The mission form opens one by its id, as `refusedId`. */
export const useRefusedWrites = () =>
    useSelector(selectRefusedWrites).filter(
        ({kind, entered}) => kind === 'createMission' || kind === 'updateMission' || (kind === 'createMissions' && entered),
    );
