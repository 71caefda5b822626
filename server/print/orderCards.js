// A card shows no more than its token gives to whoever holds it. So one that is not open yet has only its number and code.
// Short cards go two to a page. A long one starts a page and runs on, and no page is shared between factions.

import {formatCoordinates, formatGridReference} from '../../rules/coordinates.js';
import {playerPageOf} from '../../rules/playerPage.js';
import {isNotOpenYet} from '../../rules/timetable.js';
import {drawFactionBand} from './factionBand.js';
import {drawQrCode} from './qrCode.js';
import {BOLD, heightOfBlock, oneLine, RULE, SOFT_INK, writeBlock, writeLine} from './text.js';

const BAND_HEIGHT = 24;
const QR_SIZE = 132;
const HEAD_HEIGHT = BAND_HEIGHT + QR_SIZE + 14;
const GAP = 8;
const LONG_TITLE = 50;

const BODY = {size: 10.5};
const HEADING = {font: BOLD, size: 11};

// More than this never fits half a page, and need not be measured.
const LONGEST_SHORT_CARD = 2500;

const describeObjective = (words, objective) => {
    const place = [formatGridReference(objective), formatCoordinates(objective), words.radius(objective.radiusM)];

    return `${oneLine(objective.label)}: ${place.filter(Boolean).join(' · ')}`;
};

/** What a card says, with `blocks` of `[text, type]` below its code. */
const cardOf = (words, mission) => {
    if (isNotOpenYet(mission)) {
        return {title: words.order.sealed, line: words.order.sealedHint, blocks: []};
    }

    const {title, dueAt, briefing, objectives} = mission;
    const blocks = [
        objectives.length > 0 && [words.order.objectives, HEADING],
        objectives.length > 0 && [objectives.map((objective) => describeObjective(words, objective)).join('\n'), BODY],
        briefing && [words.order.briefing, HEADING],
        briefing && [briefing, BODY],
    ];

    return {title, line: dueAt && words.order.due(dueAt), blocks: blocks.filter(Boolean)};
};

const gapBefore = (type) => (type === HEADING ? GAP : 2);

const fitsInto = (doc, {blocks}, {width, height}) =>
    blocks.every(([text]) => text.length <= LONGEST_SHORT_CARD) &&
    blocks.reduce((sum, [text, type]) => sum + gapBefore(type) + heightOfBlock(doc, text, {width, ...type}), HEAD_HEIGHT) <= height;

const drawCard = ({doc, words}, {card, number, faction, token, address}, {x, y, width}) => {
    const beside = {x, width: width - QR_SIZE - GAP};
    const qr = {x: x + width - QR_SIZE, y: y + BAND_HEIGHT + 1};

    drawFactionBand(doc, faction, {x, y, width, height: BAND_HEIGHT});
    drawQrCode(doc, token, {...qr, size: QR_SIZE});
    writeLine(doc, token, {x: qr.x - 15, y: qr.y + QR_SIZE, width: QR_SIZE + 30, size: 7.5, align: 'center'});
    writeBlock(doc, words.order.number(number), {...beside, y: qr.y + GAP, size: 12});
    writeBlock(doc, oneLine(card.title), {...beside, font: BOLD, size: card.title.length > LONG_TITLE ? 13 : 19});
    if (card.line) {
        writeBlock(doc, card.line, {...beside, y: doc.y + 4, size: 12});
    }
    writeBlock(doc, words.order.scan(playerPageOf(address)), {...beside, y: doc.y + GAP, size: 9, color: SOFT_INK});

    doc.y = Math.max(doc.y, y + HEAD_HEIGHT);
    card.blocks.forEach(([text, type]) => writeBlock(doc, text, {x, y: doc.y + gapBefore(type), width, ...type}));
};

const drawCutLine = (doc, {x, y, width}) => {
    doc.save().lineWidth(0.5).dash(4);
    doc.moveTo(x, y)
        .lineTo(x + width, y)
        .stroke(RULE)
        .restore();
};

const drawCards = (pack, {missions, tokens, ...shared}, body) => {
    const {doc, words} = pack;
    const middle = body.y + body.height / 2;
    let isLowerHalfFree = false;

    missions.forEach((mission, index) => {
        const card = cardOf(words, mission);
        const isShort = fitsInto(doc, card, {width: body.width, height: body.height / 2 - 3 * GAP});
        const goesBelow = isShort && isLowerHalfFree;

        if (goesBelow) {
            drawCutLine(doc, {...body, y: middle});
        } else if (index > 0) {
            doc.addPage();
        }
        drawCard(pack, {...shared, card, number: mission.number, token: tokens.get(mission.id)}, {...body, y: goesBelow ? middle + GAP : body.y});
        isLowerHalfFree = isShort && !goesBelow;
    });
};

export const drawOrderCards = async (pack, {address, factions, missions: all, tokens}) => {
    for (const faction of factions) {
        const missions = all.filter(({id, factionId}) => factionId === faction.id && tokens.has(id));
        const section = {title: pack.words.order.title, audience: pack.words.forFaction(faction.name)};

        if (missions.length > 0) {
            await pack.addSection(section, (body) => drawCards(pack, {missions, tokens, faction, address}, body));
        }
    }
};
