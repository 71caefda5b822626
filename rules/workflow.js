import {may} from './access.js';

/** The whole workflow. A step with no `action` is taken by the server alone. */
export const TRANSITIONS = [
    {from: 'planned', to: 'offered', action: 'manageMissions'},
    {from: 'offered', to: 'accepted', action: 'answerMissions'},
    {from: 'offered', to: 'declined', action: 'answerMissions', needsReason: true},
    {from: 'declined', to: 'offered', action: 'manageMissions'},
    {from: 'accepted', to: 'inVerification', action: 'manageMissions'},
    {from: 'inVerification', to: 'verified', action: null},
    {from: 'verified', to: 'released', action: 'manageMissions', afterEventEnd: true},
];

export const findTransition = (from, to) => TRANSITIONS.find((step) => step.from === from && step.to === to);

/** The steps that this member can take now. */
export const nextSteps = (mission, membership, event) =>
    mission.calledOff
        ? []
        : TRANSITIONS.filter(
              (step) => step.from === mission.status && step.action && may(membership, step.action) && (event.state !== 'ended' || step.afterEventEnd),
          );

export const isScored = ({status}) => status === 'verified' || status === 'released';

/** Starting the verification of such a mission verifies it at once. */
export const needsNoCheck = ({objectives}) => !objectives.some(({requiresCheck}) => requiresCheck);

export const canDelete = ({status}) => status === 'planned';

export const canCallOff = (mission) => !mission.calledOff && !canDelete(mission) && !isScored(mission);

export const computeScores = (factions, missions) => {
    const totals = new Map(factions.map(({id}) => [id, 0]));

    for (const mission of missions) {
        if (isScored(mission) && totals.has(mission.factionId)) {
            totals.set(mission.factionId, totals.get(mission.factionId) + mission.points);
        }
    }

    return [...totals].map(([factionId, points]) => ({factionId, points}));
};
