import {useMemo, useState} from 'react';
import {FlatList} from 'react-native';
import {useTranslation} from 'react-i18next';
import {isStaff} from '../../../rules/access';
import {useFormat} from '../../hooks/useFormat';
import {useNow} from '../../hooks/useNow';
import {useTheme} from '../../hooks/useTheme';
import {ORGANISERS, sideOf} from '../../utils/people';
import {searchFor} from '../../utils/search';
import {Confirm} from '../Confirm/Confirm';
import {EmptyState} from '../EmptyState/EmptyState';
import {LoadState} from '../LoadState/LoadState';
import {Notice} from '../Notice/Notice';
import {Pair} from '../Pair/Pair';
import {SearchField} from '../SearchField/SearchField';
import {Section} from '../Section/Section';
import {Select} from '../Select/Select';
import {Text} from '../Text/Text';
import {RollCallRow} from './RollCallRow';
import {useRollCall} from './useRollCall';

const NO_FILTER = {query: '', sideId: '', squad: ''};
const SEARCH_FROM = 20;
const OLD_AFTER_MS = 20000;

const countsOf = (rows) => ({total: rows.length, acknowledged: rows.filter(({state}) => state === 'acknowledged').length});

const narrow = (rows, {query, sideId, squad}) => {
    const matches = searchFor(query);
    const fits = (member) => (!sideId || sideOf(member) === sideId) && (!squad || member.squad === squad) && (!query || matches(member.callsign));

    return query || sideId || squad ? rows.filter(({member}) => member && fits(member)) : rows;
};

const Filters = ({rows, sides, filter, onChange}) => {
    const {t} = useTranslation('safety');
    const all = {value: '', label: t('common:all')};
    const sideIds = new Set(rows.map(({member}) => member && sideOf(member)));
    const sideOptions = sides.filter(({id}) => sideIds.has(id)).map(({id, name}) => ({value: id, label: name}));
    const squads = [...new Set(narrow(rows, {...NO_FILTER, sideId: filter.sideId}).map(({member}) => member?.squad))].filter(Boolean).sort();
    const control = (name, reset) => ({value: filter[name], onChange: (value) => onChange({...filter, ...reset, [name]: value})});

    return (
        <>
            {(sideOptions.length > 1 || squads.length > 0) && (
                <Pair>
                    {sideOptions.length > 1 && <Select label={t('common:faction')} options={[all, ...sideOptions]} {...control('sideId', {squad: ''})} />}
                    {squads.length > 0 && (
                        <Select label={t('rollCall.squad')} options={[all, ...squads.map((value) => ({value, label: value}))]} {...control('squad')} />
                    )}
                </Pair>
            )}
            {rows.length >= SEARCH_FROM && <SearchField label={t('rollCall.search')} {...control('query')} />}
        </>
    );
};

/** Who has answered a notice, the missing first. `onShow({membershipId, callsign, lat, lng})` leads to the map. */
export const RollCall = ({eventId, noticeId, onShow}) => {
    const {t} = useTranslation('safety');
    const {sheet} = useTheme();
    const format = useFormat();
    const now = useNow(5000);
    const {event, factions, rows, load, retry, tick} = useRollCall(eventId, noticeId);
    const [filter, setFilter] = useState(NO_FILTER);
    const [ticking, setTicking] = useState(null);
    const shown = useMemo(() => narrow(rows, filter), [rows, filter]);
    const sides = [...factions, {id: ORGANISERS, name: t('common:organisers'), color: event.orgaColor}];
    const isOld = load.fetchedAt && (load.problem || now - load.fetchedAt > OLD_AFTER_MS);

    const confirmTick = () => {
        setTicking(null);
        tick(ticking);
    };

    const header = (
        <Section>
            <Text role="status" variant="title" center>
                {t('acknowledgedCount', countsOf(rows))}
            </Text>
            <Notice tone="warning" text={isOld && t('rollCall.old', {time: format.time(load.fetchedAt)})} />
            <Filters rows={rows} sides={sides} filter={filter} onChange={setFilter} />
            {shown !== rows && <Text center>{t('rollCall.filtered', countsOf(shown))}</Text>}
        </Section>
    );

    return (
        <LoadState load={load} onRetry={retry}>
            <FlatList
                data={shown}
                keyExtractor={({membershipId}) => membershipId}
                contentContainerStyle={sheet.column}
                keyboardShouldPersistTaps="handled"
                windowSize={5}
                ListHeaderComponent={header}
                ListEmptyComponent={<EmptyState icon="account-search-outline" text={t('rollCall.nobody')} />}
                renderItem={({item}) => (
                    <RollCallRow
                        row={item}
                        side={item.member && sides.find(({id}) => id === sideOf(item.member))}
                        now={now}
                        onShow={() => onShow({membershipId: item.membershipId, callsign: item.member?.callsign, ...item.position})}
                        onTick={isStaff(event.membership) && (() => setTicking(item))}
                    />
                )}
            />
            {ticking && (
                <Confirm
                    title={t('state.inPerson')}
                    text={t('rollCall.tickAsk', {name: ticking.member?.callsign ?? t('rollCall.unnamed')})}
                    confirmLabel={t('rollCall.tickConfirm')}
                    onConfirm={confirmTick}
                    onCancel={() => setTicking(null)}
                />
            )}
        </LoadState>
    );
};
