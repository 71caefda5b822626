// One cell to one value, and back. A reader throws a Problem that quotes the cell.
import {parseMarkedAngle} from '../../rules/places/degrees.js';
import {middleOf} from '../../rules/places/middle.js';
import {readPlace} from '../../rules/places/readPlace.js';
import {sheetProblems} from '../../rules/problems/missionSheet.js';
import {sheetTimeProblems} from '../../rules/problems/sheetTimes.js';
import {LIMITS} from '../../rules/terms.js';

export const UNCOMPUTED_FORMULA = '#UNCOMPUTED!';

const FORMULA_ERROR = /^(#(N\/A|NV|NAME\?|DIV\/0!|(REF|VALUE|NUM|NULL|SPILL|CALC|FIELD|ERROR|BEZUG|WERT|ZAHL|ÜBERLAUF|KALK|FELD)!)|(Err|Fehler):\d{3})$/;

const MONTH = '(jan|feb|m[aä]r|apr|ma[iy]|jun|jul|aug|sep|o[ck]t|nov|de[cz])[a-z]*';
const LIKE_A_VALUE = String.raw`\d[\d\s.,:/%e-]*|true|false|wahr|falsch|${MONTH}[ .-]+\d[\d ,]*|\d+[ .-]+${MONTH}[\d .-]*`;

// What a spreadsheet would run as a formula, or turn into a number, a date or an error. An apostrophe in front keeps it text.
const NOT_KEPT_AS_TEXT = new RegExp(String.raw`^'*([=+\-@#\t\r]|(${LIKE_A_VALUE})$)`, 'i');

const YES = ['yes', 'y', 'true', 't', 'ja', 'j', 'wahr', 'x', '1', '✓', '✔'];
const NO = ['no', 'n', 'false', 'f', 'nein', 'falsch', '0', '-', '–'];

const VERIFY_WHEN_WORDS = {
    manual: /^(by hand|manual(ly)?|von hand|manuell|[-–—])$/,
    accepted: /^((when|on|if) )?accept(ed|ance)?$|^(bei |nach )?annahme$|^(wenn )?angenommen$/,
    due: /^((when|at) )?(due|deadline)$|^(bei |zum |zur )?(frist(ende)?|fälligkeit)$|^(wenn )?fällig$/,
};

const EVERY_FACTION = /^(all|any|each|every|everyone|everybody|alle|jede[r]?)( (factions?|teams?|sides?|fraktion(en)?|seiten?|partei(en)?))?$/i;
const BOTH_FACTIONS = /^(both|beide)( (factions|teams|sides|fraktionen|seiten|parteien))?$/i;
const WORD_FOR_FACTION = /^(team|side|faction|fraktion|seite) | (team|side|faction)$/i;
const BETWEEN_FACTIONS = /[,;/&+\n]| and | und | vs\.? /i;

// Normalising sorts each run of accents in quadratic time, and no language stacks this many.
const STACKED_ACCENTS = /\p{M}{31}/u;

const QUOTED_LENGTH = 40;
const SAMPLE_CELLS = 200;

export const quote = (cell) => ({value: String(cell).length > QUOTED_LENGTH ? `${String(cell).slice(0, QUOTED_LENGTH)}…` : String(cell)});

// Text copied from a web page or a map brings invisible marks along.
const plainNumber = (cell) =>
    String(cell)
        .replace(/\p{Cf}/gu, '')
        .replace(/[０-９．，－]/g, (wide) => wide.normalize('NFKC'))
        .trim()
        .replace(/^'/, '')
        .replace(/^[−–]/, '-');

export const isEmpty = (cell) => cell === null || cell === undefined || (typeof cell === 'string' && cell.trim() === '');

/** What people write for "none". */
export const isDash = (cell) => /^\s*[-–—]\s*$/.test(cell);

export const isYesOrNo = (cell) => [...YES, ...NO].includes(String(cell).trim().toLowerCase());

export const protectText = (text) => (NOT_KEPT_AS_TEXT.test(text) ? `'${text}` : text);

export const refuseFaultyCell = (cell) => {
    if (cell instanceof Date) {
        throw sheetProblems.dateInCell();
    }
    if (cell === UNCOMPUTED_FORMULA) {
        throw sheetProblems.formulaNotComputed();
    }
    if (FORMULA_ERROR.test(cell)) {
        throw sheetProblems.formulaError(quote(cell));
    }
};

export const readText = (cell) => {
    const typed = String(cell).replace(/\r\n?/g, '\n').trim();
    const text = STACKED_ACCENTS.test(typed) ? typed : typed.normalize('NFC');

    return text.startsWith("'") && NOT_KEPT_AS_TEXT.test(text) ? text.slice(1) : text;
};

/** A title or label that was wrapped inside its cell is still one line. */
export const readLine = (cell) => readText(cell).replace(/[\n\t]+/g, ' ');

/** The decimal mark of a sheet's coordinates, if they all have the same. It settles what "1.500" means. */
export const decimalMarkOf = (cells) => {
    const marks = new Set(cells.map((cell) => (typeof cell === 'string' ? /^\D?\d+([.,])\d+$/.exec(cell.trim())?.[1] : undefined)).filter(Boolean));

    return marks.size === 1 ? [...marks][0] : null;
};

export const readWholeNumber = (cell, {decimalMark}) => {
    if (typeof cell === 'number') {
        // A formula such as =1.1*100 is stored as 110.00000000000001.
        return readWholeNumber(String(Number(cell.toPrecision(15))), {decimalMark: '.'});
    }

    const text = plainNumber(cell).replace(/(?<=\d)[\s'’](?=\d{3}(\D|$))/g, '');
    const [, grouped, separator, zeros] = /^([1-9]\d{0,2}([.,])\d{3})((?!\2)[.,]0+)?$/.exec(text) ?? [];
    const [, decimals, exponent] = /^\d[.,](\d+)E\+?(\d+)$/i.exec(text) ?? [];

    // The scientific format rounds, so it counts only where it still shows every digit.
    if (decimals?.length >= Number(exponent)) {
        return readWholeNumber(Number(text.replace(',', '.')), {decimalMark});
    }
    if (grouped) {
        const digits = grouped.replace(separator, '');

        if (!zeros && (decimalMark === null || decimalMark === separator)) {
            throw sheetProblems.ambiguousNumber({...quote(cell), digits});
        }

        return Number(digits);
    }
    if (!/^[+-]?\d+([.,]0+)?$/.test(text)) {
        throw sheetProblems.notWholeNumber(quote(cell));
    }

    return parseInt(text, 10);
};

const readWithUnit = (unit) => (cell, sheet) => readWholeNumber(typeof cell === 'string' ? cell.trim().replace(unit, '') : cell, sheet);

export const readMetres = readWithUnit(/(?<=\d)\s?m$/i);

export const readPoints = readWithUnit(/(?<=\d)\s?(pts?|points?|pkte?|punkte?|vp)\.?$/i);

/** `hemispheres` is 'NS' for a latitude and 'EW' for a longitude. */
export const readDegrees = (cell, hemispheres) => {
    const text = plainNumber(cell);

    if (/^-?(\d{4,}|\d{1,3}([.,]\d{3}){2,})°?$/.test(text)) {
        throw sheetProblems.lostDecimalMark(quote(cell));
    }

    const degrees = /^[+-]?(\d+([.,]\d+)?|[.,]\d+)(e[+-]?\d+)?$/i.test(text) ? Number(text.replace(',', '.')) : parseMarkedAngle(text, hemispheres);

    if (degrees === null) {
        throw sheetProblems.notDegrees({...quote(cell), isLatitude: hemispheres === 'NS'});
    }

    return degrees;
};

export const readYesOrNo = (cell) => {
    if (!isYesOrNo(cell)) {
        throw sheetProblems.notYesOrNo(quote(cell));
    }

    return YES.includes(String(cell).trim().toLowerCase());
};

export const readVerifyWhen = (cell) => {
    const words = readText(cell).toLowerCase().replace(/\s+/g, ' ');
    const verifyWhen = Object.keys(VERIFY_WHEN_WORDS).find((each) => VERIFY_WHEN_WORDS[each].test(words));

    if (!verifyWhen) {
        throw sheetTimeProblems.notVerifyWhen(quote(cell));
    }

    return verifyWhen;
};

export const readContest = (cell) => (isDash(cell) ? null : readLine(cell));

export const readPlaceCell = (cell, {near}) => {
    const {place, fault} = readPlace(readText(cell), near);

    if (fault) {
        throw sheetProblems[fault](quote(cell));
    }

    return place;
};

/** Where a table's own places lie, for the short grid references among them. */
export const middleOfCells = (cells) => middleOf(cells.slice(0, SAMPLE_CELLS).flatMap((cell) => readPlace(cell).place ?? []));

const LOOSELY = new Intl.Collator('en', {sensitivity: 'accent', ignorePunctuation: true});

const factionsCalled = (wanted, factions) => {
    const exact = factions.filter(({name}) => name === wanted);

    return exact.length > 0 || wanted.length > 2 * LIMITS.nameLength ? exact : factions.filter(({name}) => LOOSELY.compare(name, wanted) === 0);
};

/** The ids of the factions that a cell names: one, a list, "Both" or "All". A faction's own name goes first. */
export const readFactions = (cell, {factions}) => {
    const text = readText(cell);
    const isOneName = factionsCalled(text, factions).length > 0;
    const details = (name) => ({...quote(name), names: factions.map((faction) => faction.name)});

    if (!isOneName && factions.length > 0 && (EVERY_FACTION.test(text) || BOTH_FACTIONS.test(text))) {
        if (BOTH_FACTIONS.test(text) && factions.length !== 2) {
            throw sheetProblems.notTwoFactions(details(text));
        }

        return factions.map(({id}) => id);
    }

    const names = isOneName ? [text] : text.split(BETWEEN_FACTIONS, LIMITS.factions + 1).map((name) => name.trim());
    const named = names.map((name) => {
        const asWritten = factionsCalled(name, factions);
        const matches = asWritten.length > 0 ? asWritten : factionsCalled(name.replace(WORD_FOR_FACTION, ''), factions);

        if (matches.length !== 1) {
            throw sheetProblems[matches.length === 0 ? 'unknownFaction' : 'ambiguousFaction'](details(name || text));
        }

        return matches[0];
    });

    return factions.filter((faction) => named.includes(faction)).map(({id}) => id);
};
