import { defineConfig } from '@playwright/test';
import { getChromiumOptions } from './dev/scripts/chromium.js';

export default defineConfig({
    projects: ['browser', 'network'].map((name) => ({
        name,
        testDir: `tests/${name}`,
        outputDir: `test-results/${name}`,
    })),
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
