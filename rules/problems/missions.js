import {LOST} from '../contests.js';
import {LIMITS} from '../terms.js';
import {defineProblems} from './problem.js';

const STATUS = {
    planned: {en: 'planned', de: 'geplant', next: {en: 'A game master can offer it.', de: 'Die Spielleitung kann sie anbieten.'}},
    offered: {
        en: 'offered',
        de: 'angeboten',
        next: {en: 'A general of its faction can accept or decline it.', de: 'Ein General ihrer Fraktion kann sie annehmen oder ablehnen.'},
    },
    accepted: {en: 'accepted', de: 'angenommen', next: {en: 'A game master can start its verification.', de: 'Die Spielleitung kann die Prüfung starten.'}},
    declined: {en: 'declined', de: 'abgelehnt', next: {en: 'A game master can offer it again.', de: 'Die Spielleitung kann sie erneut anbieten.'}},
    inVerification: {
        en: 'in verification',
        de: 'in Prüfung',
        next: {en: 'It is verified once every checkpoint has passed.', de: 'Sie wird bestätigt, sobald alle Prüfpunkte bestanden sind.'},
    },
    verified: {en: 'verified', de: 'bestätigt', next: {en: 'A game master can release it.', de: 'Die Spielleitung kann sie freigeben.'}},
    released: {en: 'released', de: 'freigegeben', next: {en: 'That is final.', de: 'Das ist endgültig.'}},
};

/** A refusal that says where the mission stands, why that is in the way, and what comes next. */
const inStatus = (httpStatus, en, de) => ({
    status: httpStatus,
    en: ({status, to}) => `This mission is ${STATUS[status].en}, ${en(STATUS[to]?.en)}. ${STATUS[status].next.en}`,
    de: ({status, to}) => `Diese Mission ist ${STATUS[status].de}, ${de(STATUS[to]?.de)}. ${STATUS[status].next.de}`,
});

export const missionProblems = defineProblems({
    invalidTransition: inStatus(
        409,
        (to) => `so it cannot be set to "${to}"`,
        (to) => `deshalb lässt sie sich nicht auf „${to}“ setzen`,
    ),
    notYourStep: inStatus(
        403,
        () => 'and your role cannot take the next step',
        () => 'und deine Rolle kann den nächsten Schritt nicht gehen',
    ),
    cannotCallOff: inStatus(
        409,
        () => 'and only an offered, unfinished mission can be called off',
        () => 'und nur eine angebotene, noch offene Mission lässt sich absagen',
    ),
    notCalledOff: inStatus(
        409,
        () => 'and it is not called off',
        () => 'und sie ist nicht abgesagt',
    ),
    missionFinal: inStatus(
        409,
        () => 'so it cannot be edited',
        () => 'deshalb lässt sie sich nicht bearbeiten',
    ),
    cannotDelete: {
        status: 409,
        en: ({status}) => `This mission is ${STATUS[status].en}. Only a planned mission can be deleted; an unfinished one can be called off.`,
        de: ({status}) => `Diese Mission ist ${STATUS[status].de}. Nur eine geplante Mission lässt sich löschen; eine noch offene kannst du absagen.`,
    },
    alreadyAnswered: {
        status: 409,
        en: ({byName, status}) => `${byName} has already ${STATUS[status].en} this mission. ${STATUS[status].next.en}`,
        de: ({byName, status}) => `${byName} hat diese Mission schon ${STATUS[status].de}. ${STATUS[status].next.de}`,
    },
    orderChanged: {
        status: 409,
        en: () => 'This mission is offered, but its order was edited or offered again after you read it. Read it again, then answer.',
        de: () => 'Diese Mission ist angeboten, wurde aber geändert oder neu angeboten, nachdem du sie gelesen hast. Lies sie noch einmal und antworte dann.',
    },
    missionChanged: {
        status: 409,
        en: () => 'This mission was edited after you last saw it. Look at it again, then take this step.',
        de: () => 'Diese Mission wurde geändert, nachdem du sie zuletzt gesehen hast. Sieh sie dir noch einmal an und wiederhole dann den Schritt.',
    },
    calledOff: {
        status: 409,
        en: ({status, calledOffReason}) =>
            calledOffReason === LOST
                ? 'This mission is lost, and was called off.'
                : `This mission was called off while ${STATUS[status].en}. A game master can undo that.`,
        de: ({status, calledOffReason}) =>
            calledOffReason === LOST
                ? 'Diese Mission ist verloren und wurde abgesagt.'
                : `Diese Mission wurde abgesagt, als sie ${STATUS[status].de} war. Die Spielleitung kann das zurücknehmen.`,
    },
    editConflict: {
        status: 409,
        en: () => 'Someone else edited this mission in the meantime. Look at their version, then save yours again.',
        de: () => 'Jemand anderes hat diese Mission inzwischen bearbeitet. Sieh dir diese Fassung an und speichere dann erneut.',
    },
    duplicateNumber: {
        status: 409,
        field: 'number',
        en: ({number}) => `The number ${number} is taken by another mission of this event.`,
        de: ({number}) => `Die Nummer ${number} ist in diesem Event schon vergeben.`,
    },
    tooManyMissions: {
        status: 409,
        en: () => `An event can have at most ${LIMITS.missions} missions.`,
        de: () => `Ein Event kann höchstens ${LIMITS.missions} Missionen haben.`,
    },
    factionFixed: {
        status: 409,
        field: 'factionId',
        en: ({status}) => `This mission is ${STATUS[status].en}, so its faction is fixed. Duplicate it for another faction.`,
        de: ({status}) => `Diese Mission ist ${STATUS[status].de}, deshalb steht ihre Fraktion fest. Dupliziere sie für eine andere Fraktion.`,
    },
    objectivesFixed: {
        status: 409,
        field: 'objectives',
        en: ({status}) =>
            `This mission is ${STATUS[status].en}, so its objectives are fixed. Only the objective of an open checkpoint can still be moved or widened.`,
        de: ({status}) =>
            `Diese Mission ist ${STATUS[status].de}, deshalb stehen ihre Ziele fest. Nur das Ziel eines offenen Prüfpunkts lässt sich noch verschieben oder vergrößern.`,
    },
    declineNeedsReason: {
        status: 400,
        field: 'reason',
        en: () => 'A reason is required to decline an offered mission.',
        de: () => 'Um eine angebotene Mission abzulehnen, braucht es einen Grund.',
    },
    correctionNeedsReason: {
        status: 400,
        field: 'reason',
        en: ({status}) => `This mission is ${STATUS[status].en}, so a change of its points or objectives needs a reason.`,
        de: ({status}) => `Diese Mission ist ${STATUS[status].de}, deshalb braucht eine Änderung der Punkte oder Ziele einen Grund.`,
    },
});
