import { chromium } from '@playwright/test';
import { COLORS, GRADIENTS } from '../../constants/theme.js';
import { getChromiumOptions } from './chromium.js';

const ICON_SIZE = 1024;
const gradientStops = GRADIENTS.icon.map((color, index) => `<stop offset="${index / 2}" stop-color="${color}"/>`);

const drawBackground = (radius) =>
    `<linearGradient id="fill" x2="1" y2="1">${gradientStops.join('')}</linearGradient>
     <rect width="100" height="100" rx="${radius}" fill="url(#fill)"/>`;

// A sofa with a lightning bolt through its back.
const drawMark = (scale) =>
    `<g transform="translate(50 50) scale(${scale}) translate(-50 -49)" fill="none" stroke="${COLORS.text}"
        stroke-width="4" stroke-linecap="round" stroke-linejoin="round">
        <path d="M17 56a6.5 6.5 0 0 1 13 0v5h40v-5a6.5 6.5 0 0 1 13 0v11a6 6 0 0 1-6 6H23a6 6 0 0 1-6-6z"/>
        <path d="M23.5 49v-7a7 7 0 0 1 7-7h2M76.5 49v-7a7 7 0 0 0-7-7h-2M27 73v6M73 73v6"/>
        <path d="M54 18 40 37h9l-3 15 14-19h-9z" fill="${COLORS.text}" stroke-width="2"/>
     </g>`;

const ICONS = {
    icon: drawBackground(0) + drawMark(1),
    'icon-foreground': drawMark(0.66),
    'icon-background': drawBackground(0),
    'splash-icon': drawBackground(24) + drawMark(1),
};

const browser = await chromium.launch(getChromiumOptions());
const page = await browser.newPage({ viewport: { width: ICON_SIZE, height: ICON_SIZE } });
for (const [name, content] of Object.entries(ICONS)) {
    await page.setContent(`<body style="margin:0"><svg viewBox="0 0 100 100" style="display:block">${content}</svg>`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
}
await browser.close();
