import {findIconsInUse} from '../../scripts/build-icons.js';
import {findIconNames} from '../../scripts/iconNames.js';

const GLYPHS = {close: 1, 'map-outline': 2, apple: 3, unused: 4};

const find = (code) => findIconNames('Part.js', code, GLYPHS);

test('a name is found however it reaches the icon', () => {
    const code = `const PROVIDERS = ['apple', 'other']; const part = <Row icon={kind === 'map' ? 'map-outline' : provider} end={<Icon name="close" />} />;`;

    expect(find(code)).toEqual(['apple', 'map-outline', 'close']);
});

test.each([
    '<Icon name="clsoe" />',
    '<Row icon={open ? "close" : "clsoe"} />',
    '<Row icon={chosen ?? "clsoe"} />',
    'const look = {icon: "clsoe"};',
    'const NOTICE_ICONS = {info: "close", danger: "clsoe"};',
    'const Part = ({icon = "clsoe"}) => null;',
])('a name that the font lacks stops the build: %s', (code) => {
    expect(() => find(code)).toThrow('Part.js: there is no icon "clsoe"');
});

test('a name put together at run time stops the build', () => {
    expect(() => find('<Icon name={`${kind}-outline`} />')).toThrow('there is no icon "…-outline"');
});

test('every icon that the app names exists', async () => {
    expect(await findIconsInUse()).toMatchObject({close: 0xf0156, apple: 0xf0035, google: 0xf02ad});
});
