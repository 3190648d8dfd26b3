import { expect, expectCommands, test } from './support/fixtures.js';
import { getCenter } from './support/touch.js';

test('a manual address is validated and probed before it is saved', async ({ app, page, tv }) => {
    tv.setState({ ip: '10.1.2.3', isSsdpBlocked: true, fault: 'refuse' });
    await app.openPath();
    await app.tapButton('Enter IP manually');
    const expectedErrors = { '10.1.2': 'four numbers', '8.8.8.8': 'private home address', '10.1.2.3': 'didn’t answer' };
    for (const [text, message] of Object.entries(expectedErrors)) {
        await app.getField('IP address').fill(text);
        await app.tapButton('Connect');
        await expect(page.getByRole('alert')).toContainText(message);
        await expect(app.getField('IP address')).toHaveValue(text);
    }
    expect(await app.readStorage()).toEqual({});
    tv.setState({ fault: 'none' });
    await app.getField('IP address').fill(' http://10,1,2,3:8060/ ');
    await page.keyboard.press('Enter');
    await app.expectRemote('Living Room TV');
});

test('a swiped row can be renamed and forgotten, by touch or mouse', async ({ app, page }) => {
    await app.connectDevice();
    await app.tapButton(/change device/);
    await app.swipeFrom(app.getDeviceRow('Living Room TV'), { x: -120 });
    await app.selectMenuAction('Rename');
    await app.getField('Name').fill('  ');
    await app.tapButton('Save');
    await expect(page.getByRole('alert')).toHaveText('Enter a name.');
    await app.getField('Name').fill('<b>Den');
    await app.tapButton('Save');
    const { x, y } = await getCenter(app.getDeviceRow('<b>Den'));
    await page.mouse.move(x, y);
    await page.mouse.down();
    await page.mouse.move(x - 100, y, { steps: 10 });
    await page.mouse.up();
    await app.selectMenuAction('Forget');
    await expect(app.getHeading('Devices')).toBeVisible();
    await expect(app.getText('My devices')).toBeHidden();
});

test('once the user touches the Picker, a late answer does not open Remote', async ({ app, page, tv }) => {
    await app.connectDevice();
    tv.setState({ fault: 'unplug' });
    await page.reload();
    await app.tapButton('Rescan');
    tv.setState({ fault: 'none' });
    await expect(app.getDeviceRow('Living Room TV')).toContainText('Online');
    await app.tapButton('Close');
    await app.expectRemote('Living Room TV');
});

test('one tap on Turn on wakes a sleeping TV and opens Remote', async ({ app, page, tv }) => {
    await app.connectDevice();
    tv.setState({ isDeepSleep: true, ignoredMagicPacketCount: 1, wakeDelayMs: 6000 });
    await app.openPath();
    await app.tapButton('Turn on Living Room TV');
    await expect(app.getText('Turning on…')).toBeVisible();
    await expect(page.getByRole('alert')).toHaveText('Living Room TV is on.');
    await app.expectRemote('Living Room TV');
    await expectCommands(tv, ['/keypress/PowerOn']);
});

test('a network with public addresses is named as the cause', async ({ app, network }) => {
    network.setState({ ipAddress: '203.0.113.7', isMulticastBlocked: true });
    await app.openPath();
    await expect(app.getText('isn’t a private home network')).toBeVisible();
});

test('auto-connect runs on any first route, and an unknown route leads to Remote', async ({ app, page }) => {
    await app.connectDevice();
    await app.openPath('keyboard');
    await expect(page.getByRole('status')).toHaveText('Connected · Living Room TV');
    await app.tapButton('Close');
    await app.expectRemote('Living Room TV');
    await app.openPath('unknown');
    await app.expectRemote('Living Room TV');
});

test('a default device that is denied at launch opens the access guide', async ({ app, tv }) => {
    await app.connectDevice();
    tv.setState({ accessMode: 'limited' });
    await app.openPath();
    await expect(app.getHeading('Allow control')).toBeVisible();
    await app.tapButton('Close');
    await expect(app.getButton('OK')).toBeVisible();
    await expect(app.getText('official Roku app')).toBeVisible();
});

test('Test connection shows each result and puts the matching advice first', async ({ app, page, tv }) => {
    await app.connectDevice();
    await app.openPath('help');
    const steps = page.getByRole('heading', { level: 3 });
    await expect(steps).toHaveText([/Wi-Fi/, /same network/, /mobile-app control/, /Reboot/, /Reinstall/]);
    await expect(app.getText('erases your remembered devices')).toBeVisible();
    await app.tapButton('Test connection');
    await expect(app.getText('Everything works. Living Room TV')).toBeVisible();
    await expectCommands(tv, ['/keyup/Lit_a']);
    tv.setState({ fault: 'unplug' });
    await app.tapButton('Test connection');
    await expect(page.getByRole('listitem')).toHaveText([/Passed/, /Passed/, /Failed/, /Not checked/]);
    await expect(steps.first()).toHaveText('Reboot the TV');
});

test('with reduced motion, scanning runs no animation', async ({ app, page }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await app.openPath();
    await expect(app.getText('Scanning…')).toBeVisible();
    expect(await page.evaluate(() => document.getAnimations().length)).toBe(0);
});
