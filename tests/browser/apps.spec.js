import { createLargeCatalog } from '../support/largeCatalog.js';
import { expect, expectCommands, expectDeviceState, test } from './support/fixtures.js';

test.beforeEach(({ app }) => app.connectDevice());

test('the filter ignores case, accents and spaces', async ({ app }) => {
    await app.openTab('Apps');
    await app.getField('Filter').fill(' TELE ');
    await expect(app.getButton('Télé 5')).toBeVisible();
    await expect(app.getButton('Cinema')).toBeHidden();
    await app.getField('Filter').fill('zzz');
    await expect(app.getText('Nothing matches “zzz”.')).toBeVisible();
    await app.tapButton('Clear text');
    await expect(app.getButton('Cinema')).toBeVisible();
});

test('channels 7.1 and 7.10 each tune to their own number', async ({ app, tv }) => {
    for (const name of ['7.10 Harbor Classics', '7.1 Harbor HD']) {
        await app.openTab('Apps');
        await app.tapButton('TV channels');
        await app.tapButton(name);
        await expectDeviceState(tv, { activeAppId: 'tvinput.dtv', tunedChannel: name.split(' ')[0] });
    }
});

test('a device without apps shows the empty state', async ({ app, tv }) => {
    tv.setState({ apps: [] });
    await app.openTab('Apps');
    await expect(app.getText('No apps reported by the device.')).toBeVisible();
});

test('cached apps stay when the refresh is denied, and are greyed while offline', async ({ app, page, tv }) => {
    await app.openTab('Apps');
    await expect(app.getButton('Cinema').locator('img')).toBeVisible();
    tv.setInterceptor(({ path }) => path === '/query/apps' && { response: { status: 403 } });
    await page.reload();
    await expect(app.getText('Enable control by mobile apps')).toBeVisible();
    await expect(app.getText('Control by mobile apps > Network access')).toBeVisible();
    await expect(app.getButton('Cinema')).toBeVisible();
    await expect(app.getText('No apps reported')).toBeHidden();
    tv.setState({ fault: 'refuse' });
    await page.reload();
    await expect(app.getButton('Cinema')).toBeDisabled();
    await expect(app.getButton('Cinema').locator('img')).toBeVisible();
    await expect(page.getByRole('status')).toContainText('Not connected');
});

test('300 apps and 2,000 channels show from the cache, and no icon is downloaded twice', async ({ app, page, tv }) => {
    const countRequests = (prefix) => tv.requestLog.filter(({ path }) => path.startsWith(prefix)).length;
    tv.setState(createLargeCatalog(300, 2000));
    await app.openTab('Apps');
    await expect.poll(app.countFiles, { timeout: 40000 }).toBe(300);
    await app.tapButton('TV channels');
    await expect(app.getButton(/^1\.1 /)).toBeVisible();
    tv.setState({ fault: 'unplug' });
    await page.reload();
    await expect(app.getButton('Cinema 0').locator('img')).toBeVisible();
    expect(await page.getByRole('button').count()).toBeLessThan(60);
    await app.tapButton('TV channels');
    await app.getField('Filter').fill('1999');
    await expect(app.getButton(/^200\.10 /)).toBeVisible();
    await app.tapButton('Apps');
    tv.setState({ fault: 'none', ...createLargeCatalog(301, 0) });
    await expect.poll(app.countFiles).toBe(301);
    expect(countRequests('/query/icon/')).toBe(301);
});

test('Search on device sends the keyword and offers to type it on OS 12 and later', async ({ app, tv }) => {
    await app.openTab('Search');
    await app.getField('Search').fill(' a&b ');
    await app.tapButton('Search on device');
    await app.tapButton('Down');
    await expectCommands(tv, ['/search/browse?keyword=a%26b', '/keypress/Down']);
    await app.tapButton('Type it on the TV');
    await expectDeviceState(tv, { text: 'a&b' });
});

test('before OS 12 the search request suffices', async ({ app, tv }) => {
    tv.setState({ softwareVersion: '11.5.0' });
    await app.openPath('search');
    await app.getField('Search').pressSequentially('news\n');
    await expectDeviceState(tv, { text: 'news' });
    await expect(app.getText('Look at the TV')).toBeVisible();
    await expect(app.getButton('Type it on the TV')).toBeHidden();
});

test('installed channels are searched locally, and recent queries are merged and deletable', async ({
    app,
    page,
    tv,
}) => {
    await app.openTab('Search');
    await app.tapButton('Search on device');
    await expect(page.getByRole('alert')).toHaveText('Type what you’re looking for first.');
    for (const query of ['news', ' News ']) {
        await app.getField('Search').fill(query);
        await app.tapButton('Search installed channels');
        await expect(app.getButton(/^(News 24|Cinema)$/)).toHaveCount(1);
    }
    await app.tapButton('Clear text');
    await expect(app.getButton(/^news$/i)).toHaveCount(1);
    await app.tapButton('Delete News');
    await expect(app.getButton(/^news$/i)).toHaveCount(0);
    await expectCommands(tv, []);
});
