import {iconColor, kmlChannels} from './colors.js';
import {childNamed, childrenNamed, textAt} from './xmlRecords.js';

// A style map may name another, and so in the end itself.
const MOST_HOPS = 5;

export const STYLE_RECORDS = ['Style', 'StyleMap', 'CascadingStyle'];
export const STYLE_PARTS = ['Style', 'StyleMap', 'Pair', 'IconStyle', 'LineStyle', 'PolyStyle'];
export const STYLE_TEXTS = ['styleUrl', 'key', 'color', 'fill'];

const colorsOf = (style) => {
    const [marker, line, fill] = ['IconStyle', 'LineStyle', 'PolyStyle'].map((tag) => kmlChannels(textAt(style, tag, 'color')).color);
    const isFilled = !['0', 'false'].includes(textAt(style, 'PolyStyle', 'fill'));
    // White leaves an icon as it is, and is the fill of an area for which nobody chose one.
    const tint = marker === '#ffffff' ? undefined : marker;

    return {marker: tint ?? iconColor(textAt(style, 'IconStyle', 'Icon', 'href')), line, fill: isFilled && fill !== '#ffffff' ? fill : undefined};
};

const keyOf = (url, file) => {
    const [path, id] = url.includes('#') ? url.split('#', 2) : ['', url];

    return `${path ? file.resolve(path) : file.path}#${id}`;
};

/** `{colors, sharedKey}`: what a style, or an element that has one, says itself, and the shared style that it names. */
export const styleOf = (element, file) => {
    if (element.tag === 'StyleMap') {
        const pairs = childrenNamed(element, 'Pair');
        const normal = pairs.find((pair) => textAt(pair, 'key') === 'normal') ?? pairs[0];

        return normal ? styleOf(normal, file) : {colors: {}};
    }

    const url = textAt(element, 'styleUrl');
    const inlineMap = childNamed(element, 'StyleMap');

    if (inlineMap) {
        return styleOf(inlineMap, file);
    }

    return {colors: colorsOf(element.tag === 'Style' ? element : childNamed(element, 'Style')), sharedKey: url && keyOf(url, file)};
};

export const shareStyle = (element, file) => file.styles.set(keyOf(`#${element.attributes.id}`, file), styleOf(element, file));

/** The colours of a style, filled up from the shared styles that it names. */
export const resolveColors = ({colors, sharedKey}, styles, hops = 0) => {
    const shared = hops < MOST_HOPS && styles.has(sharedKey) ? resolveColors(styles.get(sharedKey), styles, hops + 1) : {};

    return {marker: colors.marker ?? shared.marker, line: colors.line ?? shared.line, fill: colors.fill ?? shared.fill};
};
