export const GAME_TYPES = ['airsoft', 'paintball', 'milsim', 'larp'];
export const EVENT_STATES = ['draft', 'active', 'ended'];
export const ROLES = ['gameMaster', 'orga', 'general', 'player'];
export const RANKS = ['unit', 'squad', 'platoon', 'general'];
export const SPECIAL_ROLES = ['none', 'medic', 'shield', 'mg', 'engineer'];
export const MISSION_STATUSES = ['planned', 'offered', 'accepted', 'declined', 'inVerification', 'verified', 'released'];
export const LAYERS = ['terrain', 'field', 'hq'];
export const LAYER_VISIBILITIES = ['everyone', 'faction', 'staff'];
export const ZONE_KINDS = ['safe', 'noGo', 'respawn', 'firstAid', 'parking'];
export const LANGUAGES = ['en', 'de'];

export const DEFAULT_RADIUS_M = 25;
export const DEFAULT_ORGA_COLOR = '#ff9800';

export const MEGABYTE = 1024 * 1024;

export const LIMITS = {
    members: 10000,
    factions: 50,
    missions: 2000,
    layerFeatures: 20000,
    objectives: 50,
    tokens: 500,
    points: 10000,
    missionNumber: 999999,
    radiusM: 5000,
    nameLength: 120,
    callsignLength: 40,
    noteLength: 2000,
    briefingLength: 20000,
    rulesLength: 10000,
    squadLength: 40,
    ordersAtOnce: 100,
    printBytes: 3 * MEGABYTE,
    importBytes: 10 * MEGABYTE,
    unpackedBytes: 50 * MEGABYTE,
    photoBytes: 2 * MEGABYTE,
    photoEdge: 1600,
    picturePixels: 60000000,
    pictureEdge: 4096,
    pictures: 100,
    regionBytes: 200 * MEGABYTE,
    regions: 5,
    regionZoom: 17,
};
