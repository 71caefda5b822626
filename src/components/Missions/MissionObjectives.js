import {use, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {DeskContext} from '../../contexts/DeskContext';
import {useAttempts} from './useAttempts';
import {Heading} from '../Heading/Heading';
import {MissionMap} from './MissionMap';
import {Notice} from '../Notice/Notice';
import {ObjectiveCard} from './ObjectiveCard';
import {Section} from '../Section/Section';
import {Text} from '../Text/Text';

/** A card for each objective, and a map unless the desk's is beside it. `checkpointToCheck(objective)` gives the id to verify, if this user can do so now. */
export const MissionObjectives = ({mission, event, faction, checkpointToCheck, onVerify, onScrollTo}) => {
    const {t} = useTranslation('missions');
    const {attempts, problem, reload} = useAttempts(mission);
    const desk = use(DeskContext);
    const ownMap = useRef(null);
    const section = useRef(null);
    const {objectives, checkpoints = []} = mission;
    const hasOwnMap = objectives.length > 0 && !desk?.wide;

    const show = ({lat, lng}) => {
        if (hasOwnMap) {
            ownMap.current?.show({lat, lng});
            onScrollTo(section.current);
        } else {
            desk.mapRef.current.showPlace({lat, lng});
        }
    };

    return (
        <View ref={section} collapsable={false}>
            <Heading text={t('field.objectives')} />
            {hasOwnMap && <MissionMap eventId={event.id} mission={mission} objectives={objectives} color={faction?.color} ref={ownMap} />}
            <Section>
                {objectives.length === 0 && <Text tone="secondary">{t('objective.none')}</Text>}
                {problem && (
                    <Notice tone="warning" title={t('attempt.notLoaded')} text={problem.message} action={{label: t('common:retry'), onPress: reload}} />
                )}
                {objectives.map((objective) => {
                    const checkpoint = checkpoints.find(({objectiveId}) => objectiveId === objective.id);
                    const idToCheck = checkpointToCheck(objective);

                    return (
                        <ObjectiveCard
                            key={objective.id}
                            objective={objective}
                            checkpoint={checkpoint}
                            attempts={attempts.filter(({checkpointId}) => checkpointId === checkpoint?.id)}
                            event={event}
                            onShow={() => show(objective)}
                            onVerify={idToCheck ? () => onVerify(idToCheck) : undefined}
                        />
                    );
                })}
            </Section>
        </View>
    );
};
