import {useEffect, useState} from 'preact/hooks';
import {formatCoordinates, formatGridReference} from '../../../rules/coordinates.js';
import {dialAddressOf} from '../../../rules/helpCalls.js';
import {HELP_KINDS, HELP_NOTE_LENGTH} from '../../../rules/schemas/helpCalls.js';
import {t} from '../../lib/words.js';
import {useApp} from '../../parts/AppContext.js';
import {Button} from '../../parts/Button.js';
import {Field} from '../../parts/Field.js';
import {Icon} from '../../parts/Icon.js';
import {Note} from '../../parts/Note.js';
import {describeHelpCall} from '../lib/help.js';
import {Toggle} from '../parts/Toggle.js';
import {useFreshFix} from '../parts/useFreshFix.js';

const KIND_ICONS = {injury: 'medical-bag', lost: 'compass-outline', marshal: 'whistle-outline'};

const Phone = () => {
    const phone = useApp().state.event?.controlPhone;

    return phone ? (
        <a className="card readout" href={dialAddressOf(phone)}>
            <span className="secondary">{t('help.phone')}</span>
            <strong>
                <Icon name="phone" /> {phone}
            </strong>
        </a>
    ) : null;
};

const OwnPlace = () => {
    const {format, state} = useApp();
    const place = useFreshFix() ?? state.helpCall?.position;

    return (
        <div className="card readout">
            <span className="secondary">{t('help.place')}</span>
            {place && <strong>{formatGridReference(place)}</strong>}
            <span>
                {place
                    ? `${formatCoordinates(place)} · ±${format.distance(place.accuracyM)}`
                    : t(state.fixFailure === 'denied' ? 'sharing.denied' : 'map:noFix')}
            </span>
        </div>
    );
};

const NoteForm = ({sent}) => {
    const {help} = useApp().state.session;
    const [note, setNote] = useState(sent);

    const submit = (event) => {
        event.preventDefault();
        help.addNote(note);
    };

    return (
        <form onSubmit={submit}>
            <Field label={t('help.note')} value={note} onChange={setNote} maxLength={HELP_NOTE_LENGTH} spellcheck enterkeyhint="send" />
            {note !== sent && <Button type="submit" primary label={t('help.sendNote')} />}
        </form>
    );
};

const Call = ({step, tone, headline}) => {
    const {session, helpCall} = useApp().state;
    const {fields, received, refusal, withPosition, isPositionSent} = helpCall;
    const details = [
        t(`help.kinds.${(fields ?? received).kind}`),
        withPosition && step !== 'unsent' && t(isPositionSent ? 'help.withPosition' : 'help.positionFollows'),
    ];

    return (
        <main className="settling">
            <section>
                <div className={`card readout outlined ${tone}`} role="alert">
                    <span>{details.filter(Boolean).join(' · ')}</span>
                    <strong>{headline}</strong>
                    <span>{t(`help.advice.${step}`)}</span>
                </div>
                <Note tone="danger" text={step === 'unsent' && refusal} />
                <OwnPlace />
                <Phone />
                {fields && <NoteForm sent={fields.note ?? ''} />}
                <Button label={t('help.withdraw')} onClick={session.help.withdraw} />
            </section>
        </main>
    );
};

const Choice = ({earlier}) => {
    const {help} = useApp().state.session;
    const [withPosition, setWithPosition] = useState(true);

    return (
        <>
            <main tabIndex={0}>
                <section>
                    <Note tone={earlier?.tone} text={earlier?.headline} />
                    <p>{t('help.explain')}</p>
                    <Phone />
                    <OwnPlace />
                </section>
            </main>
            <footer className="settling">
                <Toggle label={t('help.sendPosition')} on={withPosition} onChange={setWithPosition} />
                {HELP_KINDS.map((kind) => (
                    <Button
                        key={kind}
                        className={kind === 'injury' ? 'large alarm' : 'large'}
                        primary
                        icon={KIND_ICONS[kind]}
                        label={t(`help.kinds.${kind}`)}
                        onClick={() => help.call({kind, withPosition})}
                    />
                ))}
            </footer>
        </>
    );
};

export const Help = () => {
    const {locating, state} = useApp();
    const call = describeHelpCall(state);

    useEffect(() => {
        locating.want('help');

        return () => locating.want('help', false);
    }, [locating]);

    return call && !['closed', 'withdrawing'].includes(call.step) ? <Call {...call} /> : <Choice earlier={call} />;
};
