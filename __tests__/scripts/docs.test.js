import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {dirname, join} from 'node:path';

const CODE_FOLDERS = ['map', 'player', 'rules', 'scripts', 'server', 'src', 'tiles'];
const SETUP_FILES = ['.eslintrc.js', 'Dockerfile', 'compose.yaml'];

const read = (file) => readFileSync(file, 'utf8');

const filesIn = (folder, ending) =>
    readdirSync(folder, {recursive: true})
        .filter((name) => name.endsWith(ending))
        .map((name) => join(folder, name));

const MANUAL = filesIn('docs', '.md');
const PAGES = ['README.md', 'CHANGELOG.md', 'LOOK.md', ...MANUAL];

const proseOf = (page) => read(page).replace(/```.*?```/gs, '');

// As GitHub names a heading.
const toAnchor = (heading) =>
    heading
        .toLowerCase()
        .replace(/[^\p{L}\p{N} _-]/gu, '')
        .replaceAll(' ', '-');

const anchorsOf = (page) => [...proseOf(page).matchAll(/^#+ (.+)$/gm)].map(([, heading]) => toAnchor(heading));

/** A page's links and pictures that stay in the project, as `{page, file, anchor}`. */
const linksOf = (page) =>
    [...proseOf(page).matchAll(/(?:\]\(|src=")([^)"\s]+)/g)]
        .map(([, target]) => target.split('#'))
        .filter(([path]) => !URL.canParse(path))
        .map(([path, anchor]) => ({page, file: path ? join(dirname(page), path) : page, anchor}));

const resolves = ({file, anchor}) => existsSync(file) && (!anchor || anchorsOf(file).includes(anchor));

const isNotAmong = (links) => (wanted) => !links.some(({file}) => file === wanted);

test('every link, anchor and picture resolves', () => {
    expect(PAGES.flatMap(linksOf).filter((link) => !resolves(link))).toEqual([]);
});

test('the README lists every page, and every picture is shown', () => {
    expect(MANUAL.filter(isNotAmong(linksOf('README.md')))).toEqual([]);
    expect(filesIn('docs', '.jpg').filter(isNotAmong(PAGES.flatMap(linksOf)))).toEqual([]);
});

test('every page that the code names exists', () => {
    const files = [...SETUP_FILES, ...CODE_FOLDERS.flatMap((folder) => filesIn(folder, '.js'))];
    const named = files.flatMap((file) => read(file).match(/\bdocs\/[\w/-]+\.md/g) ?? []);

    expect(named.length).toBeGreaterThan(0);
    expect(named.filter((page) => !existsSync(page))).toEqual([]);
});

test("an organiser's page has a picture, and no route or source file", () => {
    const pages = filesIn('docs/organisers', '.md');

    expect(pages.filter((page) => !linksOf(page).some(({file}) => file.endsWith('.jpg')))).toEqual([]);
    expect(pages.filter((page) => /`(GET|POST|PUT|PATCH|DELETE) |\/api\/|\.js\b/.test(read(page)))).toEqual([]);
});
