import QRCode from 'qrcode';
import {INK} from './text.js';

const QUIET_MODULES = 4;

/** Draws a QR code in a square of `size`, which includes the white border that scanners need. */
export const drawQrCode = (doc, text, {x, y, size}) => {
    const {modules} = QRCode.create(text, {errorCorrectionLevel: 'M'});

    doc.save();
    doc.translate(x, y).scale(size / (modules.size + 2 * QUIET_MODULES));
    for (let row = 0; row < modules.size; row++) {
        for (let column = 0; column < modules.size; column++) {
            const start = column;

            // A run of dark modules is one rectangle.
            while (column < modules.size && modules.get(row, column)) {
                column++;
            }
            if (column > start) {
                doc.rect(QUIET_MODULES + start, QUIET_MODULES + row, column - start, 1);
            }
        }
    }
    doc.fill(INK).restore();
};
