import { expect, expectDeviceState, test } from './support/fixtures.js';

const readEvents = (page) => page.evaluate(() => window.analyticsEvents);

test.beforeEach(({ app }) => app.connectDevice());

test('auto-connect, haptics and the default mode are stored and take effect', async ({ app, page }) => {
    await app.openTab('Settings');
    await app.getSwitch('Auto-connect').tap();
    await app.getSwitch('Haptics').tap();
    await app.tapButton('Touchpad');
    await app.openTab('Remote');
    await expect(page.getByLabel('Touch surface')).toBeVisible();
    await page.reload();
    await app.getDeviceRow('Living Room TV').tap();
    await expect(page.getByLabel('Touch surface')).toBeVisible();
    expect(await app.readRecord('settings')).toMatchObject({ autoConnect: false, haptics: false });
});

test('devices can be added, made the default, and reordered by drag or menu', async ({ app, page }) => {
    const rows = app.getDeviceRow('(Living Room TV|Office Stick)');
    await app.openTab('Settings');
    await app.tapButton('Add a device');
    await app.getDeviceRow('Office Stick').tap();
    await app.expectRemote('Office Stick');
    await app.openTab('Settings');
    await app.tapButton('More options for Living Room TV');
    await app.selectMenuAction('Set as default');
    await app.swipeFrom(page.getByTestId('drag-handle').first(), { y: 100 });
    await expect(rows).toHaveText([/Office Stick/, /Living Room TV.*Default/]);
    await app.openPath();
    await app.expectRemote('Living Room TV');
    await app.openTab('Settings');
    await app.tapButton('More options for Living Room TV');
    await app.selectMenuAction('Move up');
    await expect(rows).toHaveText([/Living Room TV/, /Office Stick/]);
    await expect(page.getByRole('alert')).toHaveText('Living Room TV is now number 1 of 2.');
});

test('Settings scrolls by touch', async ({ app, page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await app.openTab('Settings');
    await app.swipeFrom(app.getText('Default remote mode'), { y: -280 });
    await expect(app.getButton('Add a device')).toBeInViewport({ ratio: 1 });
});

test('Clear all data asks first, then returns to the first run', async ({ app }) => {
    await app.openTab('Apps');
    await expect.poll(app.countFiles).toBeGreaterThan(0);
    await app.openTab('Settings');
    await app.tapButton('Clear all data');
    await app.selectMenuAction('Cancel');
    expect(await app.readStorage()).not.toEqual({});
    await app.tapButton('Clear all data');
    await app.selectMenuAction('Clear everything');
    await expect(app.getDeviceRow('Office Stick')).toBeVisible();
    await expect(app.getButton('Close')).toBeHidden();
    expect([await app.readStorage(), await app.countFiles()]).toEqual([{}, 0]);
});

test('a tour of every screen leaks nothing, and opting out stops all events', async ({ app, page, tv }) => {
    const consoleMessages = [];
    page.on('console', (message) => consoleMessages.push(message.text()));
    tv.setInterceptor(({ path }) => path.endsWith('Lit_9') && { fault: 'drop' });
    await app.tapButton('Keyboard');
    await app.getField('Text to send').pressSequentially('hunter2\nhunter9');
    await expect(app.getText('Typing stopped')).toBeVisible();
    await app.tapButton('Close');
    await app.openTab('Apps');
    await app.tapButton('Cinema');
    await app.openTab('Search');
    await app.getField('Search').pressSequentially('western\n');
    await app.openTab('Settings');
    await app.tapButton('Help');
    await app.tapButton('Test connection');
    await expect(app.getText('Everything works')).toBeVisible();
    const events = await readEvents(page);
    expect(events.map(({ name }) => name)).toEqual(
        expect.arrayContaining(['text_submitted', 'app_launched', 'search_sent']),
    );
    expect(JSON.stringify(events)).not.toMatch(/192\.168|Living|X00TV|Cinema|hunter|western/);
    expect(JSON.stringify([consoleMessages, await app.readStorage()])).not.toMatch(/hunter|Lit_/);

    await app.tapButton('Close');
    await app.getSwitch('Usage analytics').tap();
    await app.openTab('Apps');
    await app.tapButton('Sports');
    await expectDeviceState(tv, { activeAppId: '1001' });
    expect(await readEvents(page)).toEqual(events);
});
