import {useEffect, useState} from 'preact/hooks';
import {LIMITS, SPECIAL_ROLES} from '../../rules/terms.js';
import {t} from '../lib/words.js';
import {useApp} from '../parts/AppContext.js';
import {Button} from '../parts/Button.js';
import {FactionTag} from '../parts/FactionTag.js';
import {Field} from '../parts/Field.js';
import {Note} from '../parts/Note.js';
import {useAction} from '../parts/useAction.js';

const Destination = ({invitation}) => (
    <section className="welcome">
        <p className="title">{invitation.eventName}</p>
        <FactionTag faction={invitation.faction} />
    </section>
);

/** What a member would give up by this code: 'event', 'faction' or null. */
const whatChanges = ({membership, event, invitation}) => {
    if (!membership) {
        return null;
    }
    if (membership.eventId !== invitation.eventId) {
        return 'event';
    }

    const isSameFaction = event ? event.membership.factionId === invitation.faction.id : membership.faction?.name === invitation.faction.name;

    return isSameFaction ? null : 'faction';
};

const Question = ({change, onAgree}) => {
    const {navigation, state} = useApp();
    const {membership, invitation} = state;
    const names = {event: membership.eventName, faction: membership.faction?.name, other: invitation.faction.name};

    return (
        <>
            <main>
                <Destination invitation={invitation} />
                <section>
                    <Note tone="warning" text={t(`join.change.${change}.question`, names)} />
                </section>
            </main>
            <footer>
                <Button label={t(`join.change.${change}.agree`)} onClick={onAgree} />
                <Button primary label={t('join.change.stay')} onClick={navigation.back} />
            </footer>
        </>
    );
};

const JoinForm = () => {
    const {joining, navigation, state} = useApp();
    const {membership, invitation} = state;
    const {busy, error, run} = useAction();
    const [callsign, setCallsign] = useState(membership?.callsign ?? '');
    const [specialRole, setSpecialRole] = useState(membership?.specialRole ?? 'none');
    const hasAgreed = membership?.eventId === invitation.eventId && membership.sharing === 'on';
    const isBadCallsign = error?.field === 'callsign';

    const join = (share) =>
        run(async () => {
            if (!callsign.trim()) {
                throw Object.assign(new Error(), {field: 'callsign'});
            }

            await joining.join({callsign: callsign.trim(), specialRole, share});
            navigation.replace('home');
        });

    // Enter on the keyboard is no consent, so it only puts the keyboard away.
    const showButtons = (event) => {
        event.preventDefault();
        document.activeElement.blur();
    };

    return (
        <main>
            <Destination invitation={invitation} />
            <section>
                <form onSubmit={showButtons}>
                    <Field
                        label={t('join.callsign')}
                        value={callsign}
                        onChange={setCallsign}
                        error={isBadCallsign && t('join.badCallsign', {most: LIMITS.callsignLength})}
                        maxLength={LIMITS.callsignLength}
                        enterkeyhint="done"
                    />
                </form>
                <fieldset className="choices">
                    <legend>{t('join.specialRole')}</legend>
                    {SPECIAL_ROLES.map((role) => (
                        <label key={role}>
                            <input type="radio" name="specialRole" checked={role === specialRole} onChange={() => setSpecialRole(role)} />
                            {t(`common:specialRole.${role}`)}
                        </label>
                    ))}
                </fieldset>
                {!hasAgreed && <p className="secondary">{t('sharing.consent')}</p>}
                <Note tone="danger" text={!isBadCallsign && error?.message} />
                {!hasAgreed && <Button primary icon="map-marker-radius" label={t('join.andShare')} disabled={busy} onClick={() => join(true)} />}
                <Button primary={hasAgreed} label={t(hasAgreed ? 'join.submit' : 'join.withoutSharing')} disabled={busy} onClick={() => join(false)} />
            </section>
        </main>
    );
};

export const Join = () => {
    const {store, state} = useApp();
    const [agreed, setAgreed] = useState(false);
    const change = whatChanges(state);

    // Leaving the form turns the code down.
    useEffect(() => () => store.get().route.view !== 'join' && store.save({invitation: null}), [store]);

    return change && !agreed ? <Question change={change} onAgree={() => setAgreed(true)} /> : <JoinForm />;
};
