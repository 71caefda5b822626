import {useTranslation} from 'react-i18next';
import {callOffKind} from '../../../rules/contests';
import {useFormat} from '../../hooks/useFormat';
import {Row} from '../Row/Row';
import {Swatch} from '../Swatch/Swatch';
import {Text} from '../Text/Text';

const TIMED_STATUSES = ['offered', 'accepted', 'verified'];

/** One mission of the results: what became of it, what it scored, and when. */
export const OutcomeRow = ({outcome, faction, event, onOpen}) => {
    const {t} = useTranslation('results');
    const format = useFormat();
    const {missionId, number, title, status, calledOff, scored, points, times} = outcome;
    const ending = calledOff ? t(`missions:mark.${callOffKind(calledOff)}`) : t(`common:status.${status}`);
    const gain = scored > 0 ? `+${format.number(scored)}` : '0';
    const score = t('scored', {scored: gain, points: format.number(points)});

    const steps = [...new Set([...TIMED_STATUSES, status])].filter((each) => each !== 'planned' && times[each]);
    const moments = [...steps.map((each) => [t(`common:status.${each}`), times[each]]), ...(calledOff ? [[ending, calledOff.at]] : [])];
    const when = moments.map(([word, at]) => `${word} ${format.time(at, event)}`).join(' · ');

    return (
        <Row
            left={<Swatch color={faction.color} />}
            title={`${number} ${title}`}
            detail={`${faction.name} · ${ending}`}
            aside={[when, score].filter(Boolean).join(', ')}
            right={
                <Text variant="strong" tone={scored > 0 ? 'success' : 'secondary'}>
                    {gain}
                </Text>
            }
            onPress={() => onOpen(missionId)}
        >
            {when ? <Text variant="caption">{when}</Text> : null}
        </Row>
    );
};
