import { expect, expectCommands, expectDeviceState, test } from './support/fixtures.js';
import { installRenderLog } from './support/renderLog.js';
import { getCenter } from './support/touch.js';

const getPressPaths = (keys) => keys.split(' ').map((key) => `/keypress/${key}`);

test.beforeEach(({ app }) => app.connectDevice());

test('each button sends its key once', async ({ app, page, tv }) => {
    const names = 'Back,Home,Info,Up,Down,Left,Right,OK,Instant replay,Rewind,Play/Pause,Fast forward,Volume down,Mute';
    for (const name of [...names.split(','), 'Channel up', 'Channel down', 'Power']) await app.tapButton(name);
    await expectCommands(tv, [
        ...getPressPaths('Back Home Info Up Down Left Right Select InstantReplay Rev Play Fwd VolumeDown VolumeMute'),
        ...getPressPaths('ChannelUp ChannelDown PowerOff'),
    ]);
    await expect(page.getByRole('status')).toHaveText('Connected · Standby');
});

test('a direction responds across its whole quadrant', async ({ app, page, tv }) => {
    const { x, y } = await getCenter(app.getButton('OK'));
    await page.touchscreen.tap(x + 68, y - 76);
    await page.touchscreen.tap(x + 76, y - 68);
    await expectCommands(tv, getPressPaths('Up Right'));
});

test('rapid taps and overlapping fingers lose no key', async ({ app, page, tv }) => {
    const [down, volumeUp] = [await getCenter(app.getButton('Down')), await getCenter(app.getButton('Volume up'))];
    for (let tapIndex = 0; tapIndex < 15; tapIndex++) await page.touchscreen.tap(down.x, down.y);
    await app.startTouch(down);
    await app.startTouch(down, volumeUp);
    await app.endTouch();
    await expectCommands(tv, getPressPaths(`${'Down '.repeat(15)}VolumeUp Down`));
});

test('a mouse click, the keyboard and a screen reader each send one keypress', async ({ app, tv }) => {
    await app.getButton('Up').click();
    await app.getButton('Home').press('Space');
    await app.getButton('Rewind').evaluate((element) => element.click());
    await expectCommands(tv, getPressPaths('Up Home Rev'));
});

const HOLD_INTERRUPTIONS = {
    release: (app) => app.endTouch(),
    'touch cancellation': (app) => app.cancelTouch(),
    backgrounding: (app) => app.setForeground(false),
    navigation: (app) => app.getButton('Keyboard').evaluate((element) => element.click()),
};

for (const [name, interruptHold] of Object.entries(HOLD_INTERRUPTIONS)) {
    test(`a hold sends keydown, then keyup on ${name}`, async ({ app, tv }) => {
        await app.startTouch(await getCenter(app.getButton('Right')));
        await expectDeviceState(tv, { heldKeys: ['Right'] });
        await interruptHold(app);
        await expectCommands(tv, ['/keydown/Right', '/keyup/Right']);
    });
}

test('the touchpad sends Select, Back, Info and directions', async ({ app, page, tv }) => {
    await app.tapButton('Touchpad');
    const surface = page.getByLabel('Touch surface');
    const { x, y } = await getCenter(surface);
    await surface.tap();
    await expectCommands(tv, getPressPaths('Select'));
    await app.startTouch({ x: x - 30, y }, { x: x + 30, y });
    await app.endTouch();
    await expectCommands(tv, getPressPaths('Select Back'));
    await app.startTouch({ x, y });
    await expectCommands(tv, getPressPaths('Select Back Info'));
    await app.endTouch();
    await app.swipeFrom(surface, { x: 30 });
    await app.swipeFrom(surface, { y: -80 });
    await expectCommands(tv, getPressPaths('Select Back Info Up Up'));
});

test('a failed key shows a toast and the banner, and the app reconnects without resending', async ({
    app,
    page,
    tv,
}) => {
    tv.setState({ fault: 'refuse' });
    await app.tapButton('Home');
    await expect(page.getByRole('alert')).toHaveText('Couldn’t send. The device isn’t answering.');
    await expect(app.getText('Reconnecting…')).toBeVisible();
    await expect(page.getByRole('status')).toHaveText('Not connected');
    tv.setState({ fault: 'none' });
    await app.expectRemote('Living Room TV');
    await expectCommands(tv, []);
});

test('Power on a stick that does not answer names the physical power', async ({ app, stick }) => {
    await app.connectDevice('Office Stick');
    stick.setState({ fault: 'refuse' });
    await app.tapButton('Power');
    await expect(app.getText('Device may be fully off; use its physical power.')).toBeVisible();
});

test('Find my remote and the HDMI-CEC hint appear only where they apply', async ({ app, page, stick }) => {
    await expect(app.getButton('Find my remote')).toBeHidden();
    await app.connectDevice('Office Stick');
    await app.tapButton('Find my remote');
    await app.tapButton('Volume up');
    await expect(page.getByRole('alert')).toContainText('HDMI-CEC');
    await expectCommands(stick, getPressPaths('FindRemote VolumeUp'));
});

test('shortcuts are the last four apps of that device and keep their order', async ({ app, page, tv }) => {
    const shortcuts = app.getButton(/^(Cinema|Sports|News 24|Kids|Music)$/);
    const getNames = () => shortcuts.evaluateAll((elements) => elements.map(({ ariaLabel }) => ariaLabel));
    for (const name of ['Sports', 'Kids', 'Cinema', 'Music', 'News 24']) {
        await app.openTab('Apps');
        await app.tapButton(name);
        await expect(page.getByRole('status')).toHaveText(`Connected · ${name}`);
    }
    await app.tapButton('Kids');
    await expectDeviceState(tv, { activeAppId: '1003' });
    await page.reload();
    await expect.poll(getNames).toEqual(['Cinema', 'News 24', 'Kids', 'Music']);
    await app.connectDevice('Office Stick');
    await expect(shortcuts).toHaveCount(0);
});

test('the arrow keys, Enter and Escape control the device on Remote only', async ({ app, page, tv }) => {
    await app.getButton('Home').click();
    for (const key of ['ArrowUp', 'ArrowLeft', 'Enter', 'Escape']) await page.keyboard.press(key);
    await app.tapButton('Keyboard');
    await app.getField('Text to send').press('ArrowLeft');
    await page.keyboard.type('a');
    await expectCommands(tv, getPressPaths('Home Up Left Select Back Lit_a'));
});

test('on a wide window the panel shows the fake TV and applies its switches', async ({ app, page, tv }) => {
    await page.setViewportSize({ width: 1440, height: 900 });
    const card = page.getByRole('region', { name: 'Living Room TV' });
    await app.tapButton('Volume up');
    await app.tapButton('Input');
    await app.tapButton(/^HDMI2/);
    await expect(card).toContainText(/HDMI2.*Game console.*Volume 21/);
    await page.screenshot({ path: 'test-results/screens/preview.png' });
    await card.getByLabel('Network access').selectOption('limited');
    await expectDeviceState(tv, { accessMode: 'limited' });
});

test('a key re-renders nothing but itself', async ({ app, page, tv }) => {
    await page.addInitScript(installRenderLog);
    await page.reload();
    await expect(page.getByRole('status')).toHaveText('Connected · Home screen');
    await app.tapButton('Up');
    await page.evaluate(() => (window.renderLog = []));
    for (const name of ['Volume up', 'Down', 'Home']) await app.tapButton(name);
    await expectCommands(tv, getPressPaths('Up VolumeUp Down Home'));
    expect(await page.evaluate(() => [...new Set(window.renderLog)])).toEqual(['VolumeUp', 'Down', 'Home']);
});
