import {useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {blankObjective, placedAt} from './missionDraft';
import {DEFAULT_RADIUS_M, LIMITS} from '../../../rules/terms';
import {useEventPlace} from '../../hooks/useEventPlace';
import {useFormat} from '../../hooks/useFormat';
import {useMyLocation} from '../../hooks/useMyLocation';
import {useServices} from '../../hooks/useServices';
import {Button} from '../Button/Button';
import {Heading} from '../Heading/Heading';
import {MissionMap} from './MissionMap';
import {Notice} from '../Notice/Notice';
import {ObjectiveFields} from './ObjectiveFields';
import {Section} from '../Section/Section';
import {Text} from '../Text/Text';

const drawable = (objectives) =>
    objectives
        .filter(({place}) => place)
        .map(({id, label, place, radiusM}) => ({id, label, ...place, radiusM: Math.min(Math.abs(Number(radiusM)) || DEFAULT_RADIUS_M, LIMITS.radiusM)}));

/** Objectives are tapped onto the map, dragged, typed or set at the user's position. `movableIds` is null while the list itself may change. */
export const ObjectivesEditor = ({eventId, form, color, movableIds}) => {
    const {t} = useTranslation('missions');
    const {newId} = useServices();
    const format = useFormat();
    const location = useMyLocation({watch: false});
    const {objectives, number} = form.values;
    const markers = useMemo(() => drawable(objectives), [objectives]);
    const near = useEventPlace(eventId) ?? markers[0];
    const map = useRef(null);
    const [located, setLocated] = useState(null);
    const [removed, setRemoved] = useState(null);

    const free = movableIds === null;
    const hasRoom = free && objectives.length < LIMITS.objectives;
    const isMovable = ({id}) => free || movableIds.includes(id);
    const update = (edit) => form.change((values) => ({objectives: edit(values.objectives)}));
    const change = (id, changes) => update((list) => list.map((objective) => (objective.id === id ? {...objective, ...changes} : objective)));

    const add = (fields) => {
        const id = newId();

        update((list) => [...list, {...blankObjective(id, t('form.objective', {position: list.length + 1})), ...fields}]);
    };

    const place = (point) => {
        const unplaced = objectives.find((objective) => objective.position.trim() === '');

        if (unplaced) {
            change(unplaced.id, placedAt(point));
        } else if (hasRoom) {
            add(placedAt(point));
        }
    };

    // A new list also puts a marker that may not move back in its place.
    const drag = (moved) => change(moved.id, isMovable(moved) ? placedAt(moved) : {});

    const locate = async (id) => {
        setLocated({id, busy: true});

        const fix = await location.request();

        setLocated({id, fix});

        if (fix) {
            change(id, placedAt(fix));
        }
    };

    const locationNotice = ({fix}) =>
        fix
            ? {tone: 'info', icon: 'crosshairs-gps', text: t('form.located', {accuracy: format.distance(fix.accuracyM)})}
            : {
                  text: t('form.notLocated'),
                  action: location.state === 'denied' && location.openSettings ? {label: t('form.openSettings'), onPress: location.openSettings} : undefined,
              };

    const remove = (objective, index) => {
        setRemoved({objective, index});
        update((list) => list.filter(({id}) => id !== objective.id));
    };

    const putBack = () => {
        update((list) => [...list.slice(0, removed.index), removed.objective, ...list.slice(removed.index)]);
        setRemoved(null);
    };

    return (
        <>
            <Heading text={t('field.objectives')} />
            <MissionMap
                eventId={eventId}
                mission={{number: number.trim() || undefined, status: 'planned'}}
                objectives={markers}
                color={color}
                ref={map}
                draggableObjectives
                onMapPress={place}
                onObjectiveMove={drag}
            />
            <Section>
                <Text variant="caption">{free ? t(hasRoom ? 'form.mapHint' : 'form.full', {count: LIMITS.objectives}) : t('form.onlyOpenObjectives')}</Text>
                {objectives.map((objective, index) =>
                    isMovable(objective) ? (
                        <ObjectiveFields
                            key={objective.id}
                            objective={objective}
                            near={near}
                            title={t('form.objective', {position: index + 1})}
                            errorOf={(field) => form.errors[`objectives.${index}.${field}`]}
                            locating={located?.id === objective.id && located.busy}
                            locationNotice={located?.id === objective.id && !located.busy ? locationNotice(located) : null}
                            onChange={(changes) => change(objective.id, changes)}
                            onTyped={() => map.current?.goHome()}
                            onLocate={() => locate(objective.id)}
                            onRemove={free ? () => remove(objective, index) : undefined}
                        />
                    ) : null,
                )}
                {removed && hasRoom && (
                    <Notice
                        icon="delete-outline"
                        text={t('form.removed', {label: removed.objective.label})}
                        action={{label: t('form.putBack'), onPress: putBack}}
                    />
                )}
                {hasRoom && <Button variant="quiet" icon="map-marker-plus-outline" label={t('form.addObjective')} onPress={add} />}
            </Section>
        </>
    );
};
