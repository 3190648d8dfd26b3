import { createApps } from '../../dev/fakeDevice/profiles.js';
import { expect, test } from './support/fixtures.js';
import { auditScreen } from './support/screenAudit.js';

const SIZES = {
    small: { width: 320, height: 568 },
    phone: { width: 390, height: 844 },
    'large-text': { width: 390, height: 844, fontSize: 32 },
    'tablet-portrait': { width: 820, height: 1180 },
    'tablet-landscape': { width: 1180, height: 820 },
};
const LONG_NAME = 'The very large television in the downstairs family room next to the fireplace';
const LONG_APP_NAME = 'Donaudampfschifffahrtsgesellschaftskapitänsfernsehen International Plus';

function getScrollOverflow(element) {
    let overflow = 0;
    for (let ancestor = element; ancestor; ancestor = ancestor.parentElement) {
        overflow = Math.max(overflow, ancestor.scrollHeight - ancestor.clientHeight);
    }
    return overflow;
}

for (const [sizeName, { fontSize = 16, ...viewport }] of Object.entries(SIZES)) {
    test.describe(sizeName, () => {
        test.use({ viewport });
        test.describe.configure({ timeout: 180000 });
        const auditState = (page, stateName) => auditScreen(page, `test-results/screens/${sizeName}/${stateName}.png`);

        test.beforeEach(async ({ page, context }) => {
            await (await context.newCDPSession(page)).send('Page.setFontSizes', { fontSizes: { standard: fontSize } });
        });

        test('first run and troubleshooting', async ({ app, page, network }) => {
            network.devices.forEach((device) => device.setState({ fault: 'unplug' }));
            await app.openPath();
            await expect(app.getText('Scanning…')).toBeVisible();
            await auditState(page, 'devices-scanning');
            await expect(app.getText('No devices found')).toBeVisible();
            await auditState(page, 'devices-empty');
            network.setState({ isWifi: false });
            await expect(app.getButton('Rescan')).toBeDisabled();
            await auditState(page, 'devices-no-wifi');
            network.devices.forEach((device) => device.setState({ fault: 'none' }));
            network.setState({ isWifi: true });
            await expect(app.getDeviceRow('Bedroom TV')).toBeVisible();
            await auditState(page, 'devices-found');
            await app.tapButton('Enter IP manually');
            await app.getField('IP address').fill('8.8.8.8');
            await app.tapButton('Connect');
            await auditState(page, 'devices-manual');
            await app.tapButton('Cancel');
            await app.tapButton('Settings');
            await app.openTab('Remote');
            await auditState(page, 'remote-no-device');
            await app.tapButton('Choose a device');
            await app.getDeviceRow('Bedroom TV').tap();
            await expect(app.getHeading('Allow control')).toBeVisible();
            await auditState(page, 'help-access');
            await app.tapButton('Help');
            await auditState(page, 'help-steps');
            await app.tapButton('Test connection');
            await expect(app.getText('Failed')).toBeVisible();
            await auditState(page, 'help-diagnosis');
        });

        test('connected', async ({ app, page, tv }) => {
            await app.connectDevice('Office Stick');
            await auditState(page, 'remote-stick');
            await app.connectDevice();
            for (const name of ['Kids', 'News 24', 'Sports', 'Cinema']) {
                await app.openTab('Apps');
                await expect.poll(app.countFiles).toBe(tv.getState().apps.length);
                await app.tapButton(name);
            }
            await expect(page.getByRole('status')).toHaveText('Connected · Cinema');
            await auditState(page, 'remote');
            expect(await app.getButton('Home').evaluate(getScrollOverflow)).toBe(0);
            await app.tapButton('Input');
            await app.tapButton('HDMI2 · Game console');
            await app.tapButton('Input');
            await app.getButton('HDMI1').tap({ trial: true });
            await auditState(page, 'remote-input');
            await app.tapButton('Close');
            await app.tapButton('Touchpad');
            await auditState(page, 'remote-touchpad');
            await app.tapButton('Keyboard');
            await app.getField('Text to send').fill('nature documentary');
            await expect.poll(() => tv.getState().text).toBe('nature documentary');
            await auditState(page, 'keyboard');
            await app.tapButton('Close');
            await app.openTab('Apps');
            await app.tapButton('Sports');
            await app.openTab('Apps');
            await auditState(page, 'apps');
            await app.tapButton('TV channels');
            await expect(app.getButton('2.1 Metro One')).toBeVisible();
            await auditState(page, 'apps-channels');
            await app.openTab('Search');
            await auditState(page, 'search');
            await app.getField('Search').fill('n');
            await app.tapButton('Search installed channels');
            await auditState(page, 'search-installed');
            await app.tapButton('Search on device');
            await auditState(page, 'search-device');
            await app.openTab('Settings');
            await auditState(page, 'settings');
            await app.tapButton('More options for Office Stick');
            await app.getButton('Forget').tap({ trial: true });
            await auditState(page, 'settings-menu');
            await app.selectMenuAction('Cancel');
            await app.tapButton('Clear all data');
            await app.getButton('Clear everything').tap({ trial: true });
            await auditState(page, 'settings-clear');
        });

        test('long text, a device that is off, and renaming', async ({ app, page, network, stick }) => {
            await app.connectDevice('Office Stick');
            await app.tapButton('Keyboard');
            await app.getField('Text to send').fill('x'.repeat(257));
            await auditState(page, 'edge-keyboard-limit');
            stick.setState({ latencyMs: 200 });
            await app.tapButton('Backspace');
            await expect(app.getText('Sending…')).toBeVisible();
            await auditState(page, 'edge-keyboard-progress');
            await app.tapButton('Close');
            network.devices.forEach((device) => device.setState({ fault: 'refuse' }));
            await expect(app.getText('Reconnecting…')).toBeVisible();
            await expect(page.getByRole('alert')).toBeHidden();
            await app.tapButton('Power');
            await expect(app.getText('Device may be fully off; use its physical power.')).toBeVisible();
            await auditState(page, 'edge-remote-fully-off');
            await app.tapButton(/, change device$/);
            await expect(app.getText('No devices found')).toBeVisible();
            await auditState(page, 'edge-devices-none-answer');
            await app.tapButton('More options for Office Stick');
            await app.selectMenuAction('Rename');
            await auditState(page, 'edge-devices-rename');
        });

        test('long names and failures', async ({ app, page, tv }) => {
            tv.setState({ name: LONG_NAME, apps: createApps([LONG_APP_NAME, 'Kids', 'Music']), channels: [] });
            await app.connectDevice(LONG_NAME);
            const keyBounds = await app.getButton('OK').boundingBox();
            tv.setInterceptor(({ path }) => path === '/query/apps' && { latencyMs: 2000 });
            await app.openTab('Apps');
            await auditState(page, 'state-apps-loading');
            await expect.poll(app.countFiles).toBe(3);
            await app.tapButton('TV channels');
            await expect(app.getText('No TV channels yet')).toBeVisible();
            await auditState(page, 'state-apps-empty');
            await app.tapButton('Apps');
            await app.openTab('Remote');
            tv.setState({ accessMode: 'limited' });
            await app.tapButton('Home');
            await expect(app.getButton('Help')).toBeVisible();
            await auditState(page, 'state-remote-denied');
            expect.soft(await app.getButton('OK').boundingBox()).toEqual(keyBounds);
            await expect(page.getByRole('alert')).toBeHidden();
            await app.openTab('Apps');
            await auditState(page, 'state-apps-denied');
            tv.setState({ accessMode: 'enabled', fault: 'refuse' });
            await app.openTab('Search');
            await expect(app.getText('Reconnecting…')).toBeVisible();
            await auditState(page, 'state-search-offline');
            await app.openTab('Remote');
            await auditState(page, 'state-remote-offline');
            expect.soft(await app.getButton('OK').boundingBox()).toEqual(keyBounds);
            await app.tapButton('Keyboard');
            await app.getField('Text to send').fill('secret');
            await auditState(page, 'state-keyboard-offline');
            await app.tapButton('Close');
            await app.tapButton(/, change device$/);
            await expect(app.getDeviceRow('Office Stick')).toBeVisible();
            await auditState(page, 'state-devices-offline');
            await app.tapButton(`Turn on ${LONG_NAME}`);
            await auditState(page, 'state-devices-waking');
        });
    });
}
