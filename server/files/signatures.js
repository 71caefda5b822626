// What a file is, by its first bytes.
const startOf = (bytes) => Buffer.from(bytes.subarray(0, 12)).toString('hex');

/** PNG, JPEG, GIF, WebP or TIFF. */
export const isPicture = (bytes) => /^(89504e47|ffd8ff|47494638|52494646.{8}57454250|49492a00|4d4d002a)/.test(startOf(bytes));

/** An .xls workbook, or a newer one with a password. */
export const isOldWorkbook = (bytes) => startOf(bytes).startsWith('d0cf11e0');
