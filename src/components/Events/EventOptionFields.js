import {useTranslation} from 'react-i18next';
import {localTimeZone} from '../../../rules/timeZones';
import {Fold} from '../Fold/Fold';
import {TextField} from '../TextField/TextField';
import {Toggle} from '../Toggle/Toggle';

const DEFAULTS = {
    timeZone: localTimeZone(),
    controlPhone: '',
    rules: '',
    playersSeeTeam: true,
};

/** The values that these fields start with, for a stored event or none. */
export const optionValues = (event) => Object.fromEntries(Object.entries(DEFAULTS).map(([name, value]) => [name, event?.[name] ?? value]));

/** What the Event form keeps folded away. */
export const EventOptionFields = ({form}) => {
    const {t} = useTranslation('team');

    return (
        <Fold label={t('options.title')} forceOpen={Object.keys(DEFAULTS).some((name) => form.errors[name])}>
            <TextField inputMode="tel" label={t('help:controlPhone')} hint={t('help:controlPhoneHint')} {...form.field('controlPhone')} />
            <TextField multiline label={t('options.rules')} hint={t('options.rulesHint')} {...form.field('rules')} />
            <Toggle label={t('options.playersSeeTeam')} hint={t('options.playersSeeTeamHint')} {...form.field('playersSeeTeam')} />
            <TextField
                label={t('timetable:zone.label')}
                hint={t('timetable:zone.hint')}
                autoCapitalize="none"
                autoCorrect={false}
                {...form.field('timeZone')}
            />
        </Fold>
    );
};
