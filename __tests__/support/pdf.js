// Reads a PDF as a person and a phone's camera would, with Poppler's pdftotext and pdftoppm.

import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import jsQR from 'jsqr';
import sharp from 'sharp';

const poppler = async (program, options, pdf) => {
    const running = promisify(execFile)(program, options, {encoding: 'buffer', maxBuffer: 64 * 1024 * 1024});

    running.child.stdin.end(pdf);

    return (await running).stdout;
};

/** Each page's text, with single spaces. */
export const textsOfPages = async (pdf) =>
    String(await poppler('pdftotext', ['-raw', '-', '-'], pdf))
        .split('\f')
        .slice(0, -1)
        .map((text) => text.replace(/\s+/g, ' '));

export const pageSizeOf = async (pdf) => /Page size:.*\((\w+)\)/.exec(await poppler('pdfinfo', ['-'], pdf))[1];

/** A page as a picture. Pages count from 0. */
export const renderPage = async (pdf, index, dotsPerInch = 100) =>
    sharp(await poppler('pdftoppm', ['-png', '-r', dotsPerInch, '-f', index + 1, '-l', index + 1, '-'].map(String), pdf));

/** What the QR code in a part of a page holds, or undefined. `from` and `to` are shares of its height. */
export const scanPage = async (pdf, index, [from, to] = [0, 1]) => {
    const page = await renderPage(pdf, index);
    const {width, height} = await page.metadata();
    const part = {left: 0, width, top: Math.floor(from * height), height: Math.floor((to - from) * height)};
    const pixels = await page.extract(part).ensureAlpha().raw().toBuffer();

    return jsQR(new Uint8ClampedArray(pixels), width, part.height)?.data;
};
