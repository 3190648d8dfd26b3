import { TV_PROFILE } from '../../dev/fakeDevice/profiles.js';
import { expect, expectCommands, expectDeviceState, test } from './support/fixtures.js';

test('1: a device appears with its name and model during the first scan', async ({ app }) => {
    await app.openPath();
    await expect(app.getDeviceRow('Living Room TV')).toHaveText('Living Room TVTV55S450 · 192.168.1.20');
    await expect(app.getDeviceRow('Office Stick')).toHaveText('Office StickStick 4K · 192.168.1.44');
    await expect(app.getText('Scanning…')).toBeVisible();
});

test('2: on mobile data the banner shows and Rescan is disabled', async ({ app, network }) => {
    network.setState({ isWifi: false });
    await app.openPath();
    await expect(app.getText('Connect to Wi-Fi')).toBeVisible();
    await expect(app.getButton('Rescan')).toBeDisabled();
});

test('3: a tap opens Remote with a green dot and stores the default', async ({ app, page }) => {
    await app.connectDevice();
    await expect(page.getByRole('status').locator('div').first()).toHaveCSS('background-color', 'rgb(38, 208, 124)');
    expect(await app.readRecord('settings')).toMatchObject({ defaultDeviceId: TV_PROFILE.serialNumber });
    await app.openPath();
    await app.expectRemote('Living Room TV');
});

test('4: three presses of Volume + raise the volume by three', async ({ app, tv }) => {
    await app.connectDevice();
    for (let pressIndex = 0; pressIndex < 3; pressIndex++) await app.tapButton('Volume up');
    await expectCommands(tv, Array(3).fill('/keypress/VolumeUp'));
    await expectDeviceState(tv, { volume: 23 });
});

test('5: a stick has no Input, Channel or TV channels controls', async ({ app }) => {
    await app.connectDevice('Office Stick');
    await expect(app.getButton(/^(Input|Channel up|Channel down)$/)).toHaveCount(0);
    await app.openTab('Apps');
    await expect(app.getButton('Cinema')).toBeVisible();
    await expect(app.getButton('TV channels')).toBeHidden();
});

test('6: Input, then HDMI2, switches the TV', async ({ app, page, tv }) => {
    await app.connectDevice();
    await app.tapButton('Input');
    await expect(app.getButton(/^(Tuner|HDMI|AV)/)).toHaveText([
        'Tuner · Live TV',
        'HDMI1',
        'HDMI2 · Game console',
        'HDMI3 · Soundbar',
        'HDMI4',
        'AV1',
    ]);
    await app.tapButton(/^HDMI2/);
    await expectCommands(tv, ['/keypress/InputHDMI2']);
    await expect(page.getByRole('status')).toHaveText('Connected · Game console');
    await app.tapButton('Input');
    await expect(app.getButton(/^HDMI2/)).toContainText('On now');
});

test('7: typing sends literal characters, and Backspace sends one Backspace', async ({ app, page, tv }) => {
    await app.connectDevice();
    await app.tapButton('Keyboard');
    await expect(app.getField('Text to send')).toBeFocused();
    await page.keyboard.type('abc');
    await expectDeviceState(tv, { text: 'abc' });
    await page.keyboard.press('Backspace');
    await expectCommands(tv, ['/keypress/Lit_a', '/keypress/Lit_b', '/keypress/Lit_c', '/keypress/Backspace']);
});

test('8: a tap on an app launches it and shows Remote', async ({ app, tv }) => {
    await app.connectDevice();
    await app.openTab('Apps');
    await app.tapButton('Sports');
    await expectCommands(tv, ['/launch/1001']);
    await app.expectRemote('Living Room TV');
    await app.openTab('Apps');
    await expect(app.getButton('Sports')).toContainText('On now');
});

test('9: an unplugged default device shows offline in the Picker, and Remote opens when it returns', async ({
    app,
    tv,
}) => {
    await app.connectDevice();
    tv.setState({ fault: 'unplug' });
    await app.openPath();
    await expect(app.getDeviceRow('Living Room TV')).toContainText('Offline');
    tv.setState({ fault: 'none', ip: '192.168.1.77' });
    await app.expectRemote('Living Room TV');
});

for (const accessMode of ['limited', 'disabled']) {
    test(`10: ${accessMode} access shows the denied message and Help, then continues by itself`, async ({
        app,
        limitedTv,
    }) => {
        limitedTv.setState({ accessMode });
        await app.openPath();
        await app.getDeviceRow('Bedroom TV').tap();
        await expect(app.getText('Enable control by mobile apps in the device settings.')).toBeVisible();
        await expect(app.getText('Control by mobile apps > Network access')).toBeVisible();
        await expect(app.getButton('Help')).toBeVisible();
        limitedTv.setState({ accessMode: 'enabled' });
        await app.expectRemote('Bedroom TV');
        await expectCommands(limitedTv, ['/keyup/Lit_a']);
    });
}

test('11: Forget in Settings removes the device, its cache and the default', async ({ app }) => {
    await app.connectDevice();
    await app.openTab('Apps');
    await expect.poll(app.countFiles).toBeGreaterThan(0);
    await app.tapButton('TV channels');
    await expect(app.getButton('2.1 Metro One')).toBeVisible();
    await app.openTab('Settings');
    await app.tapButton('More options for Living Room TV');
    await app.selectMenuAction('Forget');
    await expect(app.getDeviceRow('Living Room TV')).toBeHidden();
    await expect.poll(app.countFiles).toBe(0);
    expect(Object.keys(await app.readStorage())).toEqual(['sofazap:settings']);
    expect(await app.readRecord('settings')).toMatchObject({ defaultDeviceId: null });
});

test('12: a 120 pt swipe to the right sends three Right keys', async ({ app, page, tv }) => {
    await app.connectDevice();
    await app.tapButton('Touchpad');
    await app.swipeFrom(page.getByLabel('Touch surface'), { x: 120 });
    await app.tapButton('Home');
    await expectCommands(tv, [...Array(3).fill('/keypress/Right'), '/keypress/Home']);
});
