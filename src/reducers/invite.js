// The invite whose link opened the app. It is kept through Sign-in, until it is used or put away.
import {createSlice} from '@reduxjs/toolkit';
import * as v from 'valibot';
import {readInviteLink} from '../utils/codeLinks';
import {serverAddress} from '../utils/serverAddress';

const inviteSlice = createSlice({
    name: 'invite',
    initialState: null,
    reducers: {
        inviteChanged: (_state, {payload}) => payload,
        /** Whoever signs in under the invite's notice has said yes to it. */
        inviteAgreed: (state) => state && {...state, agreed: true},
    },
});

const {inviteChanged} = inviteSlice.actions;

export const {inviteAgreed} = inviteSlice.actions;

export const selectInvite = (state) => state.invite;

/** The invite's server, if the app is on another one. The user has to agree to it, since their password will go there. */
export const selectInviteServer = ({invite, session}) => (invite?.serverUrl && invite.serverUrl !== session.serverUrl ? invite.serverUrl : null);

export const followInviteLinks = () => (dispatch, _getState, services) =>
    services.device.links.subscribe((link) => {
        const invite = readInviteLink(link);
        const server = invite && v.safeParse(serverAddress, invite.server);

        if (invite) {
            dispatch(inviteChanged({code: invite.code, serverUrl: server.success ? server.output : null, agreed: false}));
        }
    });

export const forgetInvite = () => (dispatch, _getState, services) => {
    services.device.links.forget();
    dispatch(inviteChanged(null));
};

export default inviteSlice.reducer;
