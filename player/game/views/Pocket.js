import {t} from '../../lib/words.js';
import {useApp} from '../../parts/AppContext.js';
import {Button} from '../../parts/Button.js';
import {Field} from '../../parts/Field.js';
import {Note} from '../../parts/Note.js';

// With its buffer on, Traccar Client would send a backlog of old positions before the present one.
const TRACCAR_SETTINGS = {accuracy: 'highest', distance: 20, interval: 15, stop_detection: false, buffer: false};

const Value = ({label, value}) => <Field label={label} value={value} readOnly onFocus={({target}) => target.select()} />;

export const Pocket = () => {
    const {token} = useApp().state.membership;
    const url = `${location.origin}/api/v1/osmand`;

    return (
        <main>
            <section>
                <p>{t('pocket.explain')}</p>
                <Note tone="warning" text={t('pocket.deaf')} />
            </section>
            <h2>Traccar Client</h2>
            <section>
                <p>{t('pocket.install')}</p>
                <Button
                    primary
                    icon="cellphone-cog"
                    label={t('pocket.setUp')}
                    href={`org.traccar.client://config?${new URLSearchParams({url, id: token, ...TRACCAR_SETTINGS})}`}
                />
                <p>{t('pocket.switchOn')}</p>
            </section>
            <h2>{t('pocket.others')}</h2>
            <section>
                <p className="secondary">{t('pocket.byHand')}</p>
                <Value label={t('pocket.url')} value={url} />
                <Value label={t('pocket.id')} value={token} />
                <Value label={t('pocket.ownTracks')} value={`${url}?id=${token}`} />
            </section>
        </main>
    );
};
