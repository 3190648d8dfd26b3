import { expect } from '@playwright/test';
import { createTouchscreen } from './touch.js';

/** Operates the preview at `url` as a user does, through accessible names and touch. */
export async function createAppDriver(page, url) {
    const getByRole = (role) => (name) => page.getByRole(role, { name, exact: true });
    const getButton = getByRole('button');
    const getDeviceRow = (name) => getButton(new RegExp(`^${name}, (?!change device)`));
    const tapButton = (name) => getButton(name).tap();
    const openPath = (path = '') => page.goto(url + path);

    async function expectRemote(name) {
        await expect(getButton(`${name}, change device`)).toBeVisible();
        await expect(page.getByRole('status')).toHaveText(/^Connected/);
    }

    async function connectDevice(name = 'Living Room TV') {
        if (page.url().startsWith(url)) await tapButton(/, change device$/);
        else await openPath();
        await getDeviceRow(name).tap();
        await expectRemote(name);
    }

    /** The action sheet ignores taps until its opening animation ends. */
    async function selectMenuAction(name) {
        await expect(getButton(name)).toBeVisible();
        await expect(async () => {
            if (await getButton(name).isVisible()) await getButton(name).tap({ timeout: 1000 });
            await expect(getButton(name)).toBeHidden({ timeout: 1000 });
        }).toPass();
    }

    function setForeground(isForeground) {
        return page.evaluate(
            (value) => {
                Object.defineProperty(document, 'visibilityState', { value, configurable: true });
                document.dispatchEvent(new Event('visibilitychange'));
            },
            isForeground ? 'visible' : 'hidden',
        );
    }

    return {
        ...(await createTouchscreen(page)),
        getButton,
        getField: getByRole('textbox'),
        getSwitch: getByRole('switch'),
        getHeading: getByRole('heading'),
        getText: (text) => page.getByText(text).filter({ visible: true }),
        getDeviceRow,
        tapButton,
        openPath,
        openTab: (name) => getByRole('tab')(name).tap(),
        expectRemote,
        connectDevice,
        selectMenuAction,
        setForeground,
        readStorage: () => page.evaluate(() => ({ ...localStorage })),
        readRecord: (name) => page.evaluate((key) => JSON.parse(localStorage.getItem(key))?.data, `sofazap:${name}`),
        countFiles: () => page.evaluate(async () => (await (await caches.open('files')).keys()).length),
    };
}
