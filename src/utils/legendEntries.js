import {inkOn} from '../../rules/color';
import {areaSample, lineSample, zoneSample} from '../../rules/map/samples';
import * as symbols from '../../rules/map/symbols';
import {MISSION_STATUSES, RANKS, SPECIAL_ROLES, ZONE_KINDS} from '../../rules/terms';

/** The legend's sections, each with its `[label, parts]` entries. Of the zones it has the kinds that are among `features`. */
export const legendEntries = ({t, palette, sides, features = []}) => {
    const color = sides[0]?.color ?? palette.me;
    const named = (group, draw) => Object.entries(t(`legend.${group}`, {returnObjects: true})).map(([name, label]) => [label, draw(name)]);

    const kindsInUse = ZONE_KINDS.filter((kind) => features.some(({properties}) => properties.kind === kind));

    return {
        sides: sides.map((side) => [side.name, symbols.personSymbol(side)]),
        people: [
            ...RANKS.map((rank) => [t(`common:rank.${rank}`), symbols.personSymbol({color, rank})]),
            ...SPECIAL_ROLES.filter((role) => role !== 'none').map((specialRole) => [
                t(`common:specialRole.${specialRole}`),
                symbols.personSymbol({color, specialRole}),
            ]),
            [t('legend.stale'), symbols.personSymbol({color: symbols.STALE_COLOR})],
            [t('legend.cluster'), [...symbols.clusterSymbol({color, digits: 2}), {text: '12', size: 12, fill: inkOn(color), at: [0, 4.3]}]],
            [t('legend.me'), symbols.meSymbol({color: palette.me})],
        ],
        objectives: [
            ...MISSION_STATUSES.map((status) => [t(`common:status.${status}`), symbols.objectiveSymbol({color, status, number: 7})]),
            [t('calledOff'), symbols.objectiveSymbol({color, status: 'calledOff', number: 7})],
            [t('legend.pin'), symbols.pinSymbol({color})],
        ],
        event: [
            [t('common:layer.field'), lineSample('field', palette)],
            [t('common:layer.terrain'), lineSample('terrain', palette)],
            [t('common:layer.hq'), symbols.headquartersSymbol({color})],
            ...kindsInUse.map((kind) => [t(`page.zones.${kind}`), zoneSample(kind, palette)]),
        ],
        ways: named('lines', (name) => lineSample(name, palette)),
        landmarks: named('symbols', (name) => symbols.landmarkSymbol(name, palette)),
        ground: named('areas', (name) => areaSample(name, palette)),
    };
};
