import account from './account.json';
import codes from './codes.json';
import common from './common.json';
import desk from './desk.json';
import events from './events.json';
import help from './help.json';
import layers from './layers.json';
import location from './location.json';
import log from './log.json';
import map from './map.json';
import missions from './missions.json';
import ownMap from './ownMap.json';
import print from './print.json';
import regions from './regions.json';
import results from './results.json';
import safety from './safety.json';
import sync from './sync.json';
import team from './team.json';
import timetable from './timetable.json';
import verification from './verification.json';

export default {
    account,
    codes,
    common,
    desk,
    events,
    help,
    layers,
    location,
    log,
    map,
    missions,
    ownMap,
    print,
    regions,
    results,
    safety,
    sync,
    team,
    timetable,
    verification,
};
