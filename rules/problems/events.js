import {LIMITS} from '../terms.js';
import {defineProblems} from './problem.js';

export const eventProblems = defineProblems({
    ownerOnly: {status: 403, en: () => 'Only the owner can delete the event.', de: () => 'Nur wer das Event besitzt, kann es löschen.'},
    invalidEventState: {
        status: 409,
        field: 'state',
        en: () => 'An event that has started cannot become a draft again. You can end it and reopen it.',
        de: () => 'Ein gestartetes Event kann kein Entwurf mehr werden. Du kannst es beenden und wieder öffnen.',
    },
    resultsBeforeEnd: {
        status: 409,
        field: 'resultsPublished',
        en: () => 'Results can be published once the event has ended.',
        de: () => 'Das Ergebnis kann erst nach dem Ende des Events veröffentlicht werden.',
    },
    unknownFaction: {
        status: 400,
        field: 'factionId',
        en: () => 'factionId is not a faction of this event.',
        de: () => 'factionId ist keine Fraktion dieses Events.',
    },
    duplicateFactionName: {
        status: 409,
        field: 'name',
        en: ({name}) => `This event already has a faction with the name "${name}".`,
        de: ({name}) => `In diesem Event gibt es schon eine Fraktion mit dem Namen „${name}“.`,
    },
    tooManyFactions: {
        status: 409,
        en: () => `An event can have at most ${LIMITS.factions} factions.`,
        de: () => `Ein Event kann höchstens ${LIMITS.factions} Fraktionen haben.`,
    },
    factionInUse: {
        status: 409,
        en: ({members, missions, features}) =>
            `This faction is in use (members: ${members}, missions: ${missions}, map features: ${features}). Move or remove them first.`,
        de: ({members, missions, features}) =>
            `Diese Fraktion wird verwendet (Mitglieder: ${members}, Missionen: ${missions}, Kartenobjekte: ${features}). Verschiebe oder entferne sie zuerst.`,
    },
    noSuchAccount: {
        status: 404,
        field: 'email',
        en: () => 'No account has this e-mail address. Ask them to create one, or give them an invite code.',
        de: () => 'Zu dieser E-Mail-Adresse gibt es kein Konto. Bitte die Person, eines anzulegen, oder gib ihr einen Einladungscode.',
    },
    emailUnconfirmed: {
        status: 409,
        field: 'email',
        en: () => 'This e-mail address is not confirmed yet. Ask them to enter the code they were sent, or give them an invite code.',
        de: () => 'Diese E-Mail-Adresse ist noch nicht bestätigt. Bitte die Person, den zugesandten Code einzugeben, oder gib ihr einen Einladungscode.',
    },
    alreadyMember: {status: 409, en: () => 'This account is already a member of the event.', de: () => 'Dieses Konto ist schon Mitglied des Events.'},
    eventFull: {
        status: 409,
        en: () => `The event is full: it takes ${LIMITS.members} members.`,
        de: () => `Das Event ist voll: Es fasst ${LIMITS.members} Mitglieder.`,
    },
    needsAccount: {
        status: 409,
        field: 'role',
        en: () => 'Someone who joined without an account can only be a player. Give them an invite code for another role.',
        de: () => 'Wer ohne Konto beigetreten ist, kann nur Spieler sein. Gib der Person einen Einladungscode für eine andere Rolle.',
    },
    notAPlayer: {status: 409, field: 'admitted', en: () => 'Only players are admitted.', de: () => 'Nur Spieler werden zugelassen.'},
    lastGameMaster: {
        status: 409,
        en: () => 'An event needs at least one game master. Make someone else a game master first.',
        de: () => 'Ein Event braucht mindestens eine Spielleitung. Ernenne zuerst jemand anderen.',
    },
});
