// Each format's way to write a colour, as `#rrggbb`. One that is wholly transparent or unreadable is undefined.
import colorString from 'color-string';

// Garmin's names are those of CSS, but for this one.
const OTHER_NAMES = {darkyellow: '#808000'};
const LONGEST_COLOR = 40;

/** `#f00`, `FF0000`, `rgb(…)` or a name such as `DarkRed`. */
export const cssColor = (value) => {
    const text = typeof value === 'string' && value.length <= LONGEST_COLOR ? value.trim().toLowerCase() : '';
    const rgba = colorString.get.rgb(/^[\da-f]{6}$/.test(text) ? `#${text}` : text);

    if (Object.hasOwn(OTHER_NAMES, text)) {
        return OTHER_NAMES[text];
    }

    return rgba?.[3] > 0 ? colorString.to.hex(...rgba.slice(0, 3)).toLowerCase() : undefined;
};

/** KML writes `aabbggrr`. Some writers leave the opacity out. */
export const kmlChannels = (text = '') => {
    const [, alpha = 'ff', blue, green, red] = /^#?([\da-f]{2})?([\da-f]{2})([\da-f]{2})([\da-f]{2})$/i.exec(text) ?? [];

    return {color: red && cssColor(`#${red}${green}${blue}${alpha}`), opacity: parseInt(alpha, 16) / 255};
};

// Not Google Earth's "ylw", which is the pin of those who chose none.
const PIN_COLORS = {grn: 'green', blu: 'blue', ltblu: 'cyan'};
const PIN = /(?:^|\/)(?:(?:pushpin|paddle)\/([a-z]+)-[a-z]+|placemark-([a-z]+))\.png$/;

/** The stock pins of Google Earth and Organic Maps have their colour in their name. */
export const iconColor = (href = '') => {
    const [, google, organicMaps] = PIN.exec(href) ?? [];

    return cssColor(PIN_COLORS[google] ?? google ?? organicMaps);
};

/** Android apps put the opacity first, where CSS has it last. */
export const androidColor = (text = '') => cssColor(text.replace(/^#?([\da-f]{2})([\da-f]{6})$/i, '#$2$1'));

/** TAK writes Android's form as a signed number. */
export const takColor = (text = '') => {
    const argb = /^-?\d{1,10}$/.test(text) ? BigInt.asUintN(32, BigInt(text)) : 0;

    return androidColor(argb.toString(16).padStart(8, '0'));
};

/** The colour that says most about a shape: a marker's, a line's, or an area's fill. */
export const colorOfShape = (geometry, {marker, line, fill}) => {
    const types = (Array.isArray(geometry?.geometries) ? geometry.geometries : [geometry]).map((part) => part?.type).join();

    if (types.includes('Polygon')) {
        return fill ?? line;
    }

    return types.includes('LineString') ? line : marker;
};
