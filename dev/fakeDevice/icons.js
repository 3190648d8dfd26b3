import { PNG } from 'pngjs';

const WIDTH = 290;
const HEIGHT = 218;
const COLORS = [0xc4302b, 0x1f7a43, 0x2155ad, 0xd0700f, 0x7531b0, 0x14797a, 0xb02f76];

// Signed distances in pixels from each shape's edge, negative inside.
const SHAPES = [
    (x, y) => Math.max(-x - 28, 0.5 * x + 0.866 * Math.abs(y) - 24),
    (x, y) => Math.abs(Math.hypot(x, y) - 38) - 9,
    (x, y) => Math.max(Math.abs(x) - 50, Math.abs(y) - 38, Math.abs(((y + 315) % 30) - 15) - 8),
    (x, y) => Math.hypot(x, y) - 41 + 10 * Math.cos(5 * Math.atan2(x, y)),
    (x, y) => Math.max(Math.abs(((x + 252) % 24) - 12) - 7, Math.abs(y) - 48 + 17 * Math.abs(Math.round(x / 24))),
    (x, y) => 0.707 * (Math.abs(x) + Math.abs(y)) - 36,
];

const iconCache = new Map();

/** Draws a PNG of a real icon's size: a white shape on a colored gradient. */
export function renderIcon(appIndex) {
    const variantIndex = appIndex % (COLORS.length * SHAPES.length);
    if (!iconCache.has(variantIndex)) iconCache.set(variantIndex, drawIcon(variantIndex));
    return iconCache.get(variantIndex);
}

function drawIcon(variantIndex) {
    const image = new PNG({ width: WIDTH, height: HEIGHT });
    const color = COLORS[variantIndex % COLORS.length];
    const getDistance = SHAPES[variantIndex % SHAPES.length];
    image.data.fill(255);
    for (let y = 0; y < HEIGHT; y++) {
        for (let x = 0; x < WIDTH; x++) {
            const coverage = Math.min(1, Math.max(0, 0.5 - getDistance(x - WIDTH / 2, y - HEIGHT / 2)));
            for (let channel = 0; channel < 3; channel++) {
                const background = ((color >> (16 - 8 * channel)) & 255) * (1.05 - (0.35 * y) / HEIGHT);
                image.data[4 * (y * WIDTH + x) + channel] = background + (255 - background) * coverage;
            }
        }
    }
    return PNG.sync.write(image, { filterType: 1 });
}
