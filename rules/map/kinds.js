// Which kinds of feature in the tiles share a look, on the screen and on paper.

// The kinds of land cover, by their colour in the palette.
export const COVERS = {
    forest: ['forest', 'wood'],
    scrub: ['scrub', 'heath', 'orchard', 'vineyard'],
    grass: ['grass', 'grassland', 'meadow', 'park', 'garden', 'pitch', 'playground', 'camp_site', 'golf_course', 'cemetery', 'allotments', 'village_green'],
    farmland: ['farmland'],
    wetland: ['wetland', 'glacier'],
    rock: ['bare_rock', 'scree', 'quarry', 'barren', 'parking', 'pedestrian', 'pier'],
    sand: ['sand', 'beach'],
    built: ['residential', 'commercial', 'industrial', 'railway', 'farmyard', 'school', 'hospital', 'urban_area'],
};

// The kinds of field_detail that each look of line stands for.
export const OBSTACLES = {
    hedge: ['hedge', 'tree_row'],
    earthwork: ['embankment', 'trench'],
    wall: ['wall', 'retaining_wall'],
    fence: ['fence'],
    powerLine: ['power_line'],
};

// Kinds in the tiles by the symbol they get, the most useful in a game first.
export const LANDMARK_KINDS = {
    peak: ['peak', 'volcano'],
    bunker: ['bunker'],
    ruins: ['ruins', 'fort', 'castle'],
    tower: ['tower', 'hunting_stand'],
    water: ['spring', 'drinking_water'],
    cave: ['cave_entrance'],
    shelter: ['shelter', 'picnic_site', 'alpine_hut'],
    aid: ['hospital'],
    camp: ['camp_site'],
    church: ['place_of_worship'],
    gate: ['gate'],
    viewpoint: ['viewpoint'],
    parking: ['parking'],
};
