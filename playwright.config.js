import { defineConfig } from '@playwright/test';
import { getChromiumOptions } from './dev/scripts/chromium.js';

export default defineConfig({
    testDir: 'tests/browser',
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    reporter: 'list',
    timeout: 60000,
    expect: { timeout: 12000 },
    use: {
        launchOptions: getChromiumOptions(),
        viewport: { width: 390, height: 844 },
        hasTouch: true,
        actionTimeout: 15000,
    },
});
