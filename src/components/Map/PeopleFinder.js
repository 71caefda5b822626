import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {isFiltering, matchesFilter} from '../../utils/people';
import {searchFor} from '../../utils/search';
import {RANKS, SPECIAL_ROLES} from '../../../rules/terms';
import {usePeople} from './usePeople';
import {useTheme} from '../../hooks/useTheme';
import {Button} from '../Button/Button';
import {Chip} from '../Chip/Chip';
import {Dialog} from '../Dialog/Dialog';
import {Field} from '../Field/Field';
import {PersonRow} from './PersonRow';
import {SearchField} from '../SearchField/SearchField';
import {Section} from '../Section/Section';
import {SquadFilter} from './SquadFilter';
import {Text} from '../Text/Text';

const MOST_ROWS = 20;

const byCallsign = (one, other) => (one.callsign < other.callsign ? -1 : 1);

const Matches = ({eventId, query, filter, sides, onPick}) => {
    const {t} = useTranslation('map');
    const matchesQuery = searchFor(query);
    // A typed callsign is looked for among everyone, since the filter is out of sight while typing.
    const found = usePeople(eventId).where((person) => (query ? matchesQuery(person.callsign) : matchesFilter(person, filter)));
    const shown = found.filter(({freshness}) => freshness !== 'hidden').sort(byCallsign);
    const notes = [
        shown.length === 0 && t(query || isFiltering(filter) ? 'people.noMatch' : 'people.nobodyHint'),
        shown.length > MOST_ROWS && t('people.more', {count: shown.length - MOST_ROWS}),
        found.length > shown.length && t('people.hiddenForAge', {count: found.length - shown.length}),
    ].filter(Boolean);

    return (
        <>
            {shown.slice(0, MOST_ROWS).map((person) => (
                <PersonRow key={person.membershipId} person={person} sides={sides} onPress={onPick} />
            ))}
            {notes.length > 0 ? (
                <Section>
                    <Text tone="secondary">{notes.join(' ')}</Text>
                </Section>
            ) : null}
        </>
    );
};

/** Search by callsign, and the filter that decides who is on the map. */
export const PeopleFinder = ({eventId, sides, filter, onFilter, onPick, onClose}) => {
    const {t} = useTranslation('map');
    const {sheet} = useTheme();
    const [typed, setTyped] = useState('');
    const query = typed.trim();
    const worded = (kind, ids) => ids.map((id) => ({id, name: t(`common:${kind}.${id}`)}));

    const groups = [
        ['specialRoles', t('people.specialRole'), worded('specialRole', SPECIAL_ROLES).filter(({id}) => id !== 'none')],
        ['ranks', t('people.rank'), worded('rank', RANKS)],
        ['sides', t('common:faction'), sides],
    ].filter(([, , options]) => options.length > 1);

    const flip = (key, id) => onFilter({...filter, [key]: filter[key].includes(id) ? filter[key].filter((chosen) => chosen !== id) : [...filter[key], id]});

    return (
        <Dialog
            flush
            title={t('people.find')}
            onClose={onClose}
            footer={!query && <Button icon="map-outline" label={t('people.showOnMap')} onPress={onClose} />}
        >
            <Section>
                <SearchField label={t('people.search')} value={typed} onChange={setTyped} />
                {query ? null : <SquadFilter {...{eventId, sides, filter, onFilter}} />}
                {(query ? [] : groups).map(([key, title, options]) => (
                    <Field key={key} label={title}>
                        <View role="group" aria-label={title} style={sheet.wrapping}>
                            {options.map(({id, name, color}) => (
                                <Chip key={id} label={name} color={color} selected={filter[key].includes(id)} onPress={() => flip(key, id)} />
                            ))}
                        </View>
                    </Field>
                ))}
            </Section>
            <Matches eventId={eventId} query={query} filter={filter} sides={sides} onPick={onPick} />
        </Dialog>
    );
};
