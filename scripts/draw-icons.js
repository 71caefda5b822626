// Draws the app's mark and writes every icon that the web pages and both phone projects need. Run it after changing the drawing.
import {mkdir, writeFile} from 'node:fs/promises';
import {dirname} from 'node:path';
import sharp from 'sharp';

const NIGHT = '#002b36';
const CONTOUR = '#1d4a55';
const SAND = '#d8c777';
const PAPER = '#fdf6e3';

const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/TacticalEventCompanion/Images.xcassets';
const ANDROID_DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

const contours = `<g fill="none" stroke="${CONTOUR}" stroke-width="1.2">
<path d="M0 22C14 26 20 8 34 0M0 38C24 42 30 14 52 6S74 6 80 0M100 78C86 72 80 92 66 100M100 60C78 56 72 86 48 93S28 94 20 100M0 70C8 72 10 84 6 100M100 30C92 28 90 14 94 0"/>
</g>`;

/** An objective flag inside its radius, with a compass's four ticks. */
const mark = (
    scale,
    ring = SAND,
    flag = PAPER,
) => `<g transform="translate(50 50) scale(${scale})" fill="none" stroke-width="5" stroke-linecap="round" stroke-linejoin="round">
<circle r="30" stroke="${ring}"/><path d="M0-30v-9M0 30v9M-30 0h-9M30 0h9" stroke="${ring}"/>
<path d="M-9 17V-16" stroke="${flag}"/><path d="M-9-16L16-6-9 4z" stroke="${flag}" fill="${flag}"/>
</g>`;

const svg = (body) => `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">\n${body}\n</svg>\n`;

const tile = (cornerRadius, markScale = 0.92) =>
    svg(`<clipPath id="tile"><rect width="100" height="100" rx="${cornerRadius}"/></clipPath>
<g clip-path="url(#tile)"><rect width="100" height="100" fill="${NIGHT}"/>${contours}</g>
${mark(markScale)}`);

const save = async (path, content) => {
    await mkdir(dirname(path), {recursive: true});
    await writeFile(path, content);
};

const render = (drawing, size) => sharp(Buffer.from(drawing), {density: (72 * size) / 100}).resize(size, size);
const savePng = async (path, drawing, size) => save(path, await render(drawing, size).png({palette: true}).toBuffer());

await save('public/images/icon.svg', tile(22));
await savePng('public/images/logo.png', tile(22), 288);

// A home screen may mask all but the middle 80%.
for (const size of [192, 512]) {
    await savePng(`public/images/icon-${size}.png`, tile(0, 0.84), size);
}

for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
    await savePng(`${ANDROID}/mipmap-${density}/ic_launcher.png`, tile(22), 48 * scale);
    await savePng(`${ANDROID}/mipmap-${density}/ic_launcher_round.png`, tile(50), 48 * scale);
    // Launchers mask all but the middle 66 of these 108 dp.
    await savePng(`${ANDROID}/mipmap-${density}/ic_launcher_foreground.png`, svg(mark(0.64)), 108 * scale);
    await savePng(`${ANDROID}/drawable-${density}/ic_notification.png`, svg(mark(1.15, '#fff', '#fff')), 24 * scale);
}

// The App Store refuses an icon with an alpha channel.
await save(`${IOS}/AppIcon.appiconset/AppIcon.png`, await render(tile(0), 1024).removeAlpha().png().toBuffer());
await savePng(`${IOS}/LaunchMark.imageset/LaunchMark.png`, svg(mark(1.15)), 360);
