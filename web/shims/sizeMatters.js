// The package scales by the window, which would make a laptop's text huge. This twin stops at a large phone.
const BASE_WIDTH = 350;
const ratio = Math.min(window.innerWidth, window.innerHeight, 414) / BASE_WIDTH;

export const moderateScale = (size, factor = 0.5) => size + (size * ratio - size) * factor;
