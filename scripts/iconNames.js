import {parseSync, Visitor} from 'vite';

const QUOTED_WORD = /(?<=['"`])[a-z\d-]+(?=['"`])/g;
// icon, onIcon, NOTICE_ICONS
const HOLDS_ICONS = /^icon$|[a-z]Icon$|(^|_)ICONS?$/;

/** The texts that an expression can give, as far as they are written out in it. */
const textsOf = (node) => {
    switch (node?.type) {
        case 'Literal':
            return typeof node.value === 'string' ? [node.value] : [];
        case 'TemplateLiteral':
            return [node.quasis.map(({value}) => value.raw).join('…')];
        case 'JSXExpressionContainer':
        case 'ParenthesizedExpression':
            return textsOf(node.expression);
        case 'ConditionalExpression':
            return [node.consequent, node.alternate].flatMap(textsOf);
        case 'LogicalExpression':
            return [node.left, node.right].flatMap(textsOf);
        case 'ObjectExpression':
            return node.properties.flatMap(({value}) => textsOf(value));
        default:
            return [];
    }
};

const checkNames = (file, code, isKnown) => {
    const check = (value) => {
        const unknown = textsOf(value).find((name) => !isKnown(name));

        if (unknown) {
            throw new Error(`${file}: there is no icon "${unknown}". Write out a name of Material Design Icons in full.`);
        }
    };

    const checkIfIcon = ({name = ''}, value) => HOLDS_ICONS.test(name) && check(value);

    new Visitor({
        JSXAttribute: ({name, value}) => checkIfIcon(name, value),
        JSXOpeningElement: ({name, attributes}) => name.name === 'Icon' && check(attributes.find((each) => each.name?.name === 'name')?.value),
        // Android's notification names a drawable of its own.
        Property: ({key, value}) => key.name !== 'smallIcon' && checkIfIcon(key, value),
        VariableDeclarator: ({id, init}) => checkIfIcon(id, init),
        AssignmentPattern: ({left, right}) => checkIfIcon(left, right),
    }).visit(parseSync(file, code, {lang: 'jsx'}).program);
};

/**
 * The icons that a script may show. Every quoted word that is an icon's name counts, since a name can reach `Icon` by any way.
 * Throws where an icon is asked for by a name that the font lacks, or by one put together at run time.
 */
export const findIconNames = (file, code, glyphs) => {
    const isKnown = (name) => Object.hasOwn(glyphs, name);

    if (/icon/i.test(code)) {
        checkNames(file, code, isKnown);
    }

    return (code.match(QUOTED_WORD) ?? []).filter(isKnown);
};
