import {useMemo} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {forgetInvite, inviteAgreed, selectInvite, selectInviteServer} from '../reducers/invite';
import {selectServerUrl, selectUser} from '../reducers/selectors';
import {changeServer} from '../reducers/session';
import {phoneAppLink} from '../utils/codeLinks';
import {useServices} from './useServices';

/** The `invite` whose link opened the app, or null, and what can be done with it. `handOver` is there only in a phone's browser. */
export const useInvite = () => {
    const dispatch = useDispatch();
    const {openInPhoneApp} = useServices().device.links;
    const invite = useSelector(selectInvite);
    const otherServer = useSelector(selectInviteServer);
    const serverUrl = useSelector(selectServerUrl);
    const userName = useSelector((state) => selectUser(state)?.displayName);
    const actions = useMemo(() => ({agree: () => dispatch(inviteAgreed()), forget: () => dispatch(forgetInvite())}), [dispatch]);

    return {
        ...actions,
        invite,
        otherServer,
        userName,
        switchServer: () => dispatch(changeServer(otherServer)),
        handOver: openInPhoneApp && (() => openInPhoneApp(phoneAppLink(serverUrl, invite.code))),
    };
};
