import {contrast} from '../../../rules/color.js';
import {MAP_PALETTES} from '../../../rules/map/palette.js';

describe.each(Object.entries(MAP_PALETTES))('the %s map', (_name, palette) => {
    test.each(['ink', 'softInk', 'waterInk', 'contourInk', 'grid', 'field', 'terrain', 'hq'])('text in %s reads on its halo', (ink) => {
        expect(contrast(palette[ink], palette.halo)).toBeGreaterThanOrEqual(4.5);
    });

    test.each(['track', 'path', 'barrier', 'structure', 'buildingEdge', 'field', 'terrain'])('%s stands out from forest and open ground', (line) => {
        expect(Math.min(contrast(palette[line], palette.forest), contrast(palette[line], palette.paper))).toBeGreaterThanOrEqual(3);
    });
});
