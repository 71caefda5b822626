// The field map: a sheet for everyone, one for each faction that sees more than that, and one for staff.
// A sheet's extent and legend follow only from what its audience may see, so even its edges give nothing away.

import {lineFor} from '../../../rules/collections/audience.js';
import {factions as factionCollection} from '../../../rules/collections/factions.js';
import {layerFeatures} from '../../../rules/collections/layerFeatures.js';
import {INK} from '../text.js';
import {drawShapes, markObjectives, markShapes, shapesIn} from './features.js';
import {drawGridLines, drawGridNumbers, gridOf} from './grid.js';
import {drawGround, loadTiles, markGround} from './ground.js';
import {createLegend, LEGEND_HEIGHT} from './legend.js';
import {drawMargin, MARGIN_HEIGHT} from './margin.js';
import {createMarks} from './marks.js';
import {createPictureLoader, drawPictures} from './pictures.js';
import {boxToShow, createView} from './view.js';

// For the grid's numbers.
const BORDER = {left: 14, top: 4};

const frameIn = ({x, y, width, height}) => ({
    x: x + BORDER.left,
    y: y + BORDER.top,
    width: width - BORDER.left,
    height: height - BORDER.top - MARGIN_HEIGHT - LEGEND_HEIGHT,
});

const drawSheet = async ({doc, words}, {box, features, objectives, factionColors, archives, readTile, openPicture}, body) => {
    const frame = frameIn(body);
    const view = createView(box, frame);
    const sheet = {doc, words, view, marks: createMarks(doc, view), legend: createLegend(doc, words.map)};
    const tiles = await loadTiles(view, readTile);
    const drawn = features.filter(({pictureId}) => !pictureId);
    const shapes = shapesIn(view, drawn, factionColors);
    const grid = gridOf(view);
    const outline = () => doc.rect(frame.x, frame.y, frame.width, frame.height);

    doc.save();
    outline().clip();
    drawGround(sheet, tiles);
    await drawPictures(sheet, features, openPicture);
    if (grid) {
        drawGridLines(doc, grid);
    }
    drawShapes(sheet, shapes);

    const nameShapes = markShapes(sheet, shapes);

    markObjectives(sheet, objectives);
    nameShapes();
    markGround(sheet, tiles);
    sheet.marks.draw();
    doc.restore();

    outline().lineWidth(0.8).stroke(INK);
    if (grid) {
        drawGridNumbers(doc, grid, frame);
    }
    drawMargin(sheet, {grid, archives, hasTiles: tiles.length > 0}, {...frame, y: frame.y + frame.height + 5});
    sheet.legend.draw({...body, y: frame.y + frame.height + MARGIN_HEIGHT});
};

export const drawMaps = async (pack, {factions, allFactions, missions, features, archives, readTile, readPicture}) => {
    const {words} = pack;
    const sources = {archives, readTile, openPicture: createPictureLoader(readPicture)};
    const colorsOf = (some) => Object.fromEntries(some.map(({id, color}) => [id, color]));
    const colors = colorsOf(allFactions);

    const contentFor = (viewer, audience, objectives = []) => ({
        audience,
        objectives,
        features: features.filter((feature) => lineFor(layerFeatures, viewer, feature)),
        factionColors: colorsOf(allFactions.filter((faction) => lineFor(factionCollection, viewer, faction))),
    });

    const objectives = missions.flatMap(({number, factionId, objectives: own}) => own.map((each) => ({...each, number, color: colors[factionId]})));
    const ofEveryone = contentFor({role: 'player', factionId: null}, words.forEveryone);
    const others = [
        ...factions.map(({id, name}) => contentFor({role: 'player', admitted: true, factionId: id}, words.forFaction(name))),
        contentFor({role: 'orga'}, words.forStaff, objectives),
    ];
    const showsMore = (content) => content.features.length + content.objectives.length > ofEveryone.features.length;

    for (const content of [ofEveryone, ...others.filter(showsMore)]) {
        const box = boxToShow(content.features, content.objectives);

        if (box) {
            await pack.addSection({title: words.map.title, audience: content.audience}, (body) => drawSheet(pack, {...content, ...sources, box}, body));
        }
    }
};
