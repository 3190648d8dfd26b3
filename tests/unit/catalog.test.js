import { createApps, TV_PROFILE } from '../../dev/fakeDevice/profiles.js';
import { waitForDelay } from '../../utils/timers.js';
import { advanceTime, startConnectedApp } from '../support/testApp.js';

const PROFILE = { ...TV_PROFILE, apps: createApps(['One', 'Two', 'Three']) };
const ENTITY_EXPANSION = `<!DOCTYPE apps [<!ENTITY a "aaaaaaaa"><!ENTITY b "&a;&a;&a;&a;">]><apps><app id="1">&b;</app></apps>`;
const getAppNames = (app) => app.catalog.apps.store.getState().entries.map(({ name }) => name);
const getIconPaths = (app) => app.tv.requestLog.map(({ path }) => path).filter((path) => path.includes('/icon/'));
const getFilePaths = (app) => [...app.adapters.fileStorage.files.keys()];

async function refreshApps(app) {
    await app.catalog.apps.refreshEntries();
    await advanceTime();
    return app;
}

const startCachedApp = async (profile = PROFILE) => refreshApps(await startConnectedApp({ profiles: [profile] }));

test('apps and icons load from the cache while offline, and no icon is downloaded twice', async () => {
    const firstRun = await startCachedApp();
    firstRun.tv.setState({ fault: 'unplug' });
    const app = await firstRun.restartApp();
    expect(getAppNames(app)).toEqual(['One', 'Two', 'Three']);
    expect(Object.values(app.catalog.icons.store.getState().iconUris)).toHaveLength(3);
    app.tv.setState({ fault: 'none' });
    await advanceTime(2000);
    expect(getIconPaths(await refreshApps(app))).toHaveLength(3);
});

test('a refresh replaces the whole list and deletes stale icons', async () => {
    const app = await startCachedApp();
    app.tv.setState({ apps: [{ ...PROFILE.apps[1], version: '2' }] });
    await refreshApps(app);
    expect([getAppNames(app), getFilePaths(app)]).toEqual([['Two'], ['icons/X00TV0000001/1001-2.png']]);
});

test('each device has its own cache', async () => {
    const app = await refreshApps(await startConnectedApp());
    await app.connectTo(app.stick);
    expect(app.catalog.apps.store.getState().entries).toBeNull();
    expect(getAppNames(await refreshApps(app))).toHaveLength(6);
    await app.connectTo(app.tv);
    expect(getAppNames(app)).toHaveLength(16);
});

test.each([
    ['403', { status: 403 }, 'denied'],
    ['the Limited text', { status: 200, body: 'ECP command not allowed in Limited mode.' }, 'denied'],
    ['an empty body', { status: 200, body: '' }, 'invalidResponse'],
    ['truncated XML', { status: 200, body: '<apps><app id="1">One</app>' }, 'invalidResponse'],
    ['HTML', { status: 200, body: '<html><body>Sign in</body></html>' }, 'invalidResponse'],
    ['entity expansion', { status: 200, body: ENTITY_EXPANSION }, 'invalidResponse'],
    ['over 2 MB', { status: 200, body: `<apps>${' '.repeat(2 ** 21)}</apps>` }, 'responseTooLarge'],
    ['1,001 apps', { status: 200, body: `<apps>${'<app id="1">One</app>'.repeat(1001)}</apps>` }, 'responseTooLarge'],
])('a refresh answered with %s keeps the cache', async (_, response, errorCode) => {
    const app = await startCachedApp();
    const storedItems = new Map(app.adapters.keyValueStorage.items);
    app.tv.setInterceptor(({ path }) => path === '/query/apps' && { response });
    await refreshApps(app);
    expect([getAppNames(app), app.catalog.apps.store.getState().errorCode]).toEqual([
        ['One', 'Two', 'Three'],
        errorCode,
    ]);
    expect(app.adapters.keyValueStorage.items).toEqual(storedItems);
});

test('only a 2xx image is cached, and a missing icon is not requested again', async () => {
    const app = await startConnectedApp({ profiles: [PROFILE] });
    const responses = { '/query/icon/1000': { status: 404 }, '/query/icon/1001': { status: 200, body: '<html/>' } };
    app.tv.setInterceptor(({ path }) => ({ response: responses[path] }));
    await refreshApps(await refreshApps(app));
    expect([getFilePaths(app).length, getIconPaths(app).length]).toEqual([1, 3]);
});

test('visible icons download first, and downloads pause for keys', async () => {
    const app = await startConnectedApp({ profiles: [PROFILE] });
    app.tv.setInterceptor(({ path }) => path.includes('/icon/') && { latencyMs: 500 });
    app.catalog.icons.prioritizeIcons([{ appId: '1002', version: '1.0.0' }]);
    await refreshApps(app);
    await app.pressKeys('Down');
    expect(app.tv.getCommandLog()).toEqual(['/keypress/Down']);
    await advanceTime(900);
    expect(getIconPaths(app)).toEqual(['/query/icon/1002']);
    await advanceTime(2000);
    expect(getFilePaths(app)).toHaveLength(3);
});

test('serial numbers and app ids stay text in paths and URLs', async () => {
    const app = await startCachedApp({
        ...PROFILE,
        serialNumber: '../x',
        apps: [{ ...PROFILE.apps[0], id: '../a?b#', version: '1' }],
    });
    await app.commands.launchApp('../a?b#');
    expect(getFilePaths(app)).toEqual(['icons/_002e_002e_002fx/_002e_002e_002fa_003fb_0023-1.png']);
    expect(app.tv.getCommandLog()).toEqual(['/launch/..%2Fa%3Fb%23']);
});

describe.each([
    ['Forget', (app) => app.dataRemoval.forgetDevice(PROFILE.serialNumber), ['sofazap:settings']],
    ['Clear all data', (app) => app.dataRemoval.clearAllData(), []],
])('%s', (_, removeData, expectedKeys) => {
    test.each([50, 150, 250, 5000])('%i ms into a refresh leaves no record, cache or icon', async (delayMs) => {
        const app = await startConnectedApp({ profiles: [PROFILE] });
        const { fileStorage } = app.adapters;
        const { writeFile } = fileStorage;
        fileStorage.writeFile = (...parameters) => waitForDelay(100).then(() => writeFile(...parameters));
        app.tv.setState({ latencyMs: 100 });
        app.catalog.apps.refreshEntries();
        app.catalog.channels.refreshEntries();
        app.scanner.startScan();
        await advanceTime(delayMs);
        app.commands.launchApp('1000');
        removeData(app);
        await advanceTime(30000);
        expect([[...app.adapters.keyValueStorage.items.keys()], getFilePaths(app)]).toEqual([expectedKeys, []]);
        expect([app.devices.getDevices(), app.catalog.apps.store.getState().entries]).toEqual([[], null]);
    });
});
