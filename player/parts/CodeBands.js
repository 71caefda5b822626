import {t} from '../lib/words.js';
import {useApp} from './AppContext.js';
import {Band} from './Band.js';

/** What came of a link or a kept code, and what keeps the app itself from working. */
export const CodeBands = () => {
    const {store, codes, navigation, state} = useApp();
    const {problem, pendingCodes, invitation, route, outdated, canSave} = state;

    return (
        <>
            {problem && (
                <Band tone="danger" icon="alert-circle-outline" text={problem} action={{label: t('close'), onClick: () => store.set({problem: null})}} />
            )}
            {pendingCodes.length > 0 && (
                <Band
                    tone="warning"
                    icon="timer-sand"
                    text={t('code.pending', {count: pendingCodes.length})}
                    action={{label: t('code.forget'), onClick: codes.forgetPending}}
                />
            )}
            {invitation && route.view !== 'join' && (
                <Band
                    icon="account-plus-outline"
                    text={t('join.ready', {faction: invitation.faction.name})}
                    action={{label: t('code.open'), onClick: () => navigation.go('join')}}
                />
            )}
            {outdated && <Band icon="update" text={t('outdated')} action={{label: t('update'), onClick: () => location.reload()}} />}
            {!canSave && <Band tone="warning" icon="alert-outline" text={t('notStored')} />}
        </>
    );
};
