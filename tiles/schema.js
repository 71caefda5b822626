// Which OpenStreetMap objects become which features. Names follow Protomaps v4, so one style draws our archives and ready-made ones.

export const MAX_ZOOM = 15;

export const LAYERS = ['earth', 'landuse', 'relief', 'water', 'contours', 'roads', 'buildings', 'field_detail', 'pois', 'places'];

const words = (text) => text.split(' ');

/** Objects with `key` set to one of `values` (or to anything but "no") become a feature, whose kind is the value unless one is given. */
const rule = (key, values, kind, minZoom) => ({key, values: values && new Set(words(values)), kind, minZoom});

const flag = (value) => (value && value !== 'no' ? true : undefined);

const metres = (text) => (/^-?\d+([.,]\d{1,2})?( ?m)?$/.test(text ?? '') ? Math.round(parseFloat(text.replace(',', '.'))) : undefined);

const structureOf = (tags) => {
    if (tags.military === 'bunker' || tags.building === 'bunker') {
        return 'bunker';
    }

    return tags.building === 'ruins' || tags.historic === 'ruins' || flag(tags.ruins) ? 'ruins' : undefined;
};

// Within a group the first rule that fits wins. `label` is the kind of the point that carries an area's name.
const GROUPS = [
    {
        layer: 'buildings',
        shape: 'area',
        label: 'building',
        details: (tags) => ({kind_detail: structureOf(tags)}),
        rules: [rule('building', null, 'building', 13), rule('ruins:building', null, 'building', 13), rule('military', 'bunker', 'building', 13)],
    },
    {
        layer: 'water',
        shape: 'area',
        label: 'water',
        rules: [
            rule('natural', 'water', 'water', 6),
            rule('waterway', 'riverbank dock', 'water', 6),
            rule('landuse', 'reservoir basin', 'water', 8),
            rule('leisure', 'swimming_pool', null, 14),
        ],
    },
    {
        layer: 'landuse',
        shape: 'area',
        label: 'area',
        rules: [
            rule('natural', 'wood glacier', null, 6),
            rule('landuse', 'forest', null, 6),
            rule('landcover', 'trees', 'wood', 8),
            rule('natural', 'scrub heath grassland wetland sand beach bare_rock scree', null, 8),
            rule('natural', 'fell', 'grassland', 8),
            rule('natural', 'shingle', 'scree', 10),
            rule('landuse', 'residential commercial industrial farmland meadow orchard vineyard quarry', null, 8),
            rule('landuse', 'grass farmyard allotments cemetery railway', null, 11),
            rule('landuse', 'retail', 'commercial', 10),
            rule('landuse', 'village_green recreation_ground', 'grass', 11),
            rule('leisure', 'park garden pitch playground golf_course', null, 11),
            rule('tourism', 'camp_site', null, 12),
            rule('amenity', 'parking', null, 13),
            rule('amenity', 'grave_yard', 'cemetery', 12),
        ],
    },
    {
        layer: 'landuse',
        shape: 'area',
        label: 'area',
        rules: [rule('landuse', 'military', null, 8), rule('military', 'danger_area range training_area', 'military', 8)],
    },
    {layer: 'earth', shape: 'line', rules: [rule('natural', 'cliff', null, 12)]},
    {
        layer: 'water',
        shape: 'line',
        details: (tags) => ({intermittent: flag(tags.intermittent), is_tunnel: flag(tags.tunnel)}),
        rules: [rule('waterway', 'river canal', null, 8), rule('waterway', 'stream', null, 11), rule('waterway', 'ditch drain', null, 13)],
    },
    {
        layer: 'roads',
        shape: 'line',
        details: (tags, value) => ({kind_detail: value, ref: tags.ref, tracktype: tags.tracktype, is_bridge: flag(tags.bridge), is_tunnel: flag(tags.tunnel)}),
        rules: [
            rule('highway', 'motorway motorway_link', 'highway', 5),
            rule('highway', 'trunk primary', 'major_road', 7),
            rule('highway', 'secondary tertiary trunk_link primary_link secondary_link tertiary_link', 'major_road', 9),
            rule('highway', 'residential unclassified living_street road', 'minor_road', 11),
            rule('highway', 'service raceway', 'minor_road', 13),
            rule('highway', 'track', 'path', 11),
            rule('highway', 'path bridleway cycleway', 'path', 12),
            rule('highway', 'footway steps pedestrian via_ferrata', 'path', 13),
            rule('railway', 'rail narrow_gauge light_rail tram funicular disused preserved', 'rail', 10),
            rule('aerialway', 'cable_car gondola mixed_lift chair_lift drag_lift t-bar j-bar platter', 'aerialway', 12),
            rule('aeroway', 'runway taxiway', 'aeroway', 10),
        ],
    },
    {
        layer: 'field_detail',
        shape: 'line',
        rules: [
            rule('barrier', 'fence wall retaining_wall hedge', null, 13),
            rule('barrier', 'city_wall', 'wall', 13),
            rule('barrier', 'gate', 'fence', 13),
            rule('power', 'line minor_line', 'power_line', 12),
            rule('military', 'trench', null, 13),
            rule('man_made', 'embankment cutline', null, 13),
            rule('man_made', 'dyke', 'embankment', 13),
            rule('natural', 'earth_bank', 'embankment', 13),
            rule('natural', 'tree_row', null, 13),
        ],
    },
    {layer: 'water', shape: 'line', rules: [rule('barrier', 'ditch', null, 13)]},
    {layer: 'field_detail', shape: 'line', unless: (tags) => flag(tags.building), rules: [rule('historic', 'ruins', null, 13)]},
    {
        layer: 'field_detail',
        shape: 'point',
        details: (tags) => ({kind_detail: tags.barrier}),
        rules: [
            rule('military', 'bunker', null, 13),
            rule('building', 'bunker', null, 13),
            rule('man_made', 'tower mast water_tower communications_tower', 'tower', 13),
            rule('power', 'tower', 'power_tower', 14),
            rule('amenity', 'hunting_stand', null, 14),
            rule('barrier', 'gate lift_gate swing_gate kissing_gate wicket_gate sliding_gate stile bollard block chain cattle_grid', 'gate', 14),
        ],
    },
    {
        layer: 'pois',
        shape: 'point',
        details: (tags) => ({elevation: metres(tags.ele)}),
        rules: [
            rule('natural', 'peak volcano hill', 'peak', 11),
            rule('natural', 'saddle spring cave_entrance', null, 13),
            rule('natural', 'rock stone', 'rock', 14),
            rule('historic', 'ruins castle fort archaeological_site', 'ruins', 13),
            rule('building', 'ruins', null, 14),
            rule('amenity', 'drinking_water water_point', 'drinking_water', 14),
            rule('man_made', 'water_well water_tap', 'drinking_water', 14),
            rule('amenity', 'shelter parking toilets hospital place_of_worship', null, 14),
            rule('tourism', 'alpine_hut wilderness_hut', 'shelter', 13),
            rule('tourism', 'camp_site picnic_site viewpoint', null, 14),
            rule('historic', 'memorial monument wayside_cross wayside_shrine', 'memorial', 14),
            rule('ford', null, 'ford', 14),
        ],
    },
    {
        layer: 'places',
        shape: 'point',
        unless: (tags) => !tags.name,
        details: (tags, value) => ({kind_detail: value}),
        rules: [
            rule('place', 'city', 'locality', 4),
            rule('place', 'town', 'locality', 7),
            rule('place', 'village', 'locality', 10),
            rule('place', 'hamlet', 'locality', 12),
            rule('place', 'isolated_dwelling farm locality', 'locality', 13),
            rule('place', 'suburb quarter neighbourhood', 'neighbourhood', 12),
        ],
    },
];

const LABEL_ZOOM = 14;

const fits = ({key, values}, tags) => (values ? values.has(tags[key]) : flag(tags[key]));

const defined = (properties) => Object.fromEntries(Object.entries(properties).filter(([, value]) => value !== undefined));

/** What to draw for an object that can be shown in the given shapes ('point', 'line', 'area'): a list of `{layer, shape, properties}`. */
export const classify = (tags, shapes) => {
    const drawings = [];
    let label = null;

    for (const group of GROUPS) {
        const match = shapes.includes(group.shape) && !group.unless?.(tags) && group.rules.find((candidate) => fits(candidate, tags));

        if (match) {
            const value = tags[match.key];
            const properties = defined({kind: match.kind ?? value, name: tags.name, min_zoom: match.minZoom, ...group.details?.(tags, value)});

            drawings.push({layer: group.layer, shape: group.shape, properties});
            label ??= group.label;
        }
    }

    if (label && tags.name && !drawings.some(({shape}) => shape === 'point')) {
        drawings.push({layer: 'pois', shape: 'point', properties: {kind: label, name: tags.name, min_zoom: LABEL_ZOOM}});
    }

    return drawings;
};
