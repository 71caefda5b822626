import {joinLink, playerPageOf} from '../../rules/playerPage.js';
import {drawFactionBand} from './factionBand.js';
import {drawQrCode} from './qrCode.js';
import {BOLD, oneLine, writeBlock} from './text.js';

const QR_SIZE = 330;
const LONG_NAME = 36;

const drawPoster = ({doc, words}, {event, address, faction, code}, {x, y, width}) => {
    const write = (text, type, gap) => writeBlock(doc, text, {x, y: doc.y + gap, width, align: 'center', ...type});

    doc.y = y;
    write(oneLine(event.name), {font: BOLD, size: event.name.length > LONG_NAME ? 16 : 26}, 6);
    write(words.period(event.startsAt, event.endsAt), {size: 13}, 4);

    const bandY = doc.y + 14;
    const qrY = bandY + 56;

    drawFactionBand(doc, faction, {x, y: bandY, width, height: 54, align: 'center'});
    drawQrCode(doc, joinLink(playerPageOf(address), code), {x: x + (width - QR_SIZE) / 2, y: qrY, size: QR_SIZE});
    doc.y = qrY + QR_SIZE;
    write(words.poster.scan, {font: BOLD, size: 20}, 0);
    write(words.poster.orType(playerPageOf(address)), {size: 12}, 8);
    write(code.match(/.{1,4}/g).join(' '), {font: BOLD, size: 26}, 4);
    write(words.poster.admission, {size: 12}, 8);
    if (event.controlPhone) {
        write(words.poster.control(event.controlPhone), {font: BOLD, size: 14}, 10);
    }
};

export const drawPosters = async (pack, {event, address, factions, joinCodes}) => {
    for (const faction of factions.filter(({id}) => joinCodes.has(id))) {
        const section = {title: pack.words.poster.title, audience: pack.words.forFaction(faction.name)};

        await pack.addSection(section, (body) => drawPoster(pack, {event, address, faction, code: joinCodes.get(faction.id)}, body));
    }
};
