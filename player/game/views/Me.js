import {describePerson} from '../../../src/utils/people.js';
import {t, translator} from '../../lib/words.js';
import {useApp} from '../../parts/AppContext.js';
import {Button} from '../../parts/Button.js';
import {FactionTag} from '../../parts/FactionTag.js';
import {Note} from '../../parts/Note.js';
import {Row} from '../parts/Row.js';
import {Toggle} from '../parts/Toggle.js';
import {useSharingStatus} from '../parts/useSharingStatus.js';
import {isWaiting, Waiting} from '../parts/Waiting.js';

const Sharing = () => {
    const {store, navigation, state} = useApp();
    const {session, membership, event, keepAwake} = state;
    const {icon, tone, text} = useSharingStatus();
    const canStart = !membership.sharing && event?.state !== 'ended';
    const isOn = membership.sharing === 'on' || membership.sharing === 'starting';

    return (
        <section>
            <Note icon={icon} tone={tone} text={text} />
            {canStart && <p className="secondary">{t('sharing.consent')}</p>}
            {canStart && <Button primary icon="map-marker-radius" label={t('sharing.start')} onClick={session.sharing.start} />}
            {membership.sharing && <Button icon="map-marker-off" label={t(isOn ? 'sharing.stop' : 'sharing.stopAgain')} onClick={session.sharing.stop} />}
            {isOn && (
                <Row icon="cellphone-lock" title={t('pocket.title')} onClick={() => navigation.go('pocket')}>
                    <span className="secondary">{t('pocket.hint')}</span>
                </Row>
            )}
            {navigator.wakeLock && (
                <Toggle label={t('keepAwake')} hint={t('keepAwakeHint')} on={Boolean(keepAwake)} onChange={(on) => store.set({keepAwake: on})} />
            )}
        </section>
    );
};

export const Me = () => {
    const {store, state} = useApp();
    const {membership, event, isMapKept, installPrompt} = state;
    const details = event && [event.membership.squad && t('squad', event.membership), describePerson(translator.t, event.membership)];

    const install = () => {
        installPrompt.prompt();
        store.set({installPrompt: null});
    };

    return (
        <main tabIndex={0}>
            <section>
                <h3 className="title">{membership.callsign}</h3>
                <p className="facts">
                    <FactionTag faction={membership.faction} />
                    <span className="secondary">{details?.filter(Boolean).join(' · ')}</span>
                </p>
                {isWaiting(state) && <Waiting />}
                {event?.membership.admitted && !event.playersSeeTeam && <p className="secondary">{t('teamHidden')}</p>}
            </section>
            <h2>{t('sharing.title')}</h2>
            <Sharing />
            <h2>{t('noSignal.title')}</h2>
            <section>
                <p className="secondary">{t(isMapKept ? 'noSignal.withMap' : 'noSignal.text')}</p>
                {!window.isSecureContext && <Note tone="warning" text={t('insecure')} />}
                {installPrompt && <Button icon="cellphone-arrow-down" label={t('noSignal.install')} onClick={install} />}
            </section>
        </main>
    );
};
