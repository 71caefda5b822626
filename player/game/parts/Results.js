import {useEffect, useState} from 'preact/hooks';
import {t} from '../../lib/words.js';
import {useApp} from '../../parts/AppContext.js';
import {FactionTag} from '../../parts/FactionTag.js';
import {Note} from '../../parts/Note.js';

/** Every faction's place and total, once a game master has published them. */
export const Results = () => {
    const {format, state} = useApp();
    const {session, offline, score} = state;
    const [{factions = [], problem}, setAnswer] = useState({});

    useEffect(() => {
        const keepWithProblem = ({message}) => setAnswer((held) => ({...held, problem: message}));

        session.api.request({url: `/events/${session.eventId}/results`}).then(setAnswer, keepWithProblem);
    }, [session, offline, score]);

    return (
        <>
            <h2>{t('results')}</h2>
            <section>
                <Note tone="warning" text={factions.length === 0 && problem} />
                {factions.map(({factionId, place, points, ...faction}) => (
                    <p key={factionId} className="card score">
                        <span>
                            {`${place}. `}
                            <FactionTag faction={faction} />
                        </span>
                        <strong>{t('points', {count: points, points: format.number(points)})}</strong>
                    </p>
                ))}
            </section>
        </>
    );
};
