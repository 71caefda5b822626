/** What a map that was built lacks, by the kind of the builder's warning. */
export const MAP_WARNINGS = {
    partlyCovered: {en: 'The data covers only a part of the area.', de: 'Die Daten decken nur einen Teil des Gebiets ab.'},
    leftOut: {
        en: 'Some areas are only partly in the file and were left out, perhaps a large forest. A region’s extract has them whole.',
        de: 'Einige Flächen stehen nur teilweise in der Datei und fehlen, vielleicht ein großer Wald. Der Auszug einer Region enthält sie ganz.',
    },
    noContours: {en: 'A part of the map has no contours, for lack of heights.', de: 'Einem Teil der Karte fehlen Höhenlinien, weil es dort keine Höhen gibt.'},
    elevationUnused: {
        en: 'A PMTiles map is taken as it is, without the elevation file.',
        de: 'Eine PMTiles-Karte wird übernommen, wie sie ist, ohne die Höhendatei.',
    },
};
