import { ERROR_MESSAGES } from '../../constants/messages.js';
import { STICK_PROFILE, TV_PROFILE } from '../../dev/fakeDevice/profiles.js';
import { createMemoryStorage } from '../support/memoryAdapters.js';
import { advanceTime, startConnectedApp, startTestApp } from '../support/testApp.js';
import formatVersion1 from './fixtures/storageFormat1.json';

const TV_KEY = `sofazap:device:${TV_PROFILE.serialNumber}`;
const getDeviceNames = (app) => app.devices.getDevices().map(({ name }) => name);
const getSearchTexts = (app) => app.recentSearches.store.getState().searches.map(({ text }) => text);
const rejectOperation = () => Promise.reject(new Error('I/O error'));

function createStoredData(overrides) {
    const entries = Object.entries(formatVersion1).map(([key, record]) => [key, JSON.stringify(record)]);
    return createMemoryStorage({ ...Object.fromEntries(entries), ...overrides });
}

test('format version 1 opens whole', async () => {
    const app = await startTestApp({ keyValueStorage: createStoredData() });
    const getStoredData = (name) => formatVersion1[`sofazap:${name}`].data;
    expect(app.devices.getDevices()).toMatchObject([
        getStoredData('device:X00TV0000001'),
        getStoredData('device:X00ST0000002'),
    ]);
    expect(app.settings.store.getState()).toMatchObject(getStoredData('settings'));
    expect(app.recentSearches.store.getState().searches).toMatchObject(getStoredData('searches'));
    expect(app.catalog.apps.store.getState().entries).toMatchObject(getStoredData('apps:X00TV0000001'));
    expect(app.catalog.channels.store.getState().entries).toMatchObject(getStoredData('channels:X00TV0000001'));
    expect(app.toastLog).toEqual([]);
});

test.each([
    '{"version":1,"da',
    'null',
    '{"version":1,"data":[]}',
    '{"version":1,"data":{"id":"X","name":"X","ip":"8.8.8.8"}}',
])('the corrupt record %s costs only itself', async (corruptText) => {
    const keyValueStorage = createStoredData({ [TV_KEY]: corruptText });
    const storedItems = new Map(keyValueStorage.items);
    const app = await startTestApp({ keyValueStorage });
    expect([getDeviceNames(app), app.toastLog]).toEqual([['Office Stick'], [ERROR_MESSAGES.storageRead]]);
    expect(keyValueStorage.items).toEqual(storedItems);
    await app.connectTo(app.tv);
    expect(getDeviceNames(await app.restartApp())).toEqual(['Office Stick', 'Living Room TV']);
});

test.each(['getItem', 'getAllKeys'])('a failed %s never leads to an overwrite', async (operationName) => {
    const keyValueStorage = createStoredData();
    const operation = keyValueStorage[operationName];
    keyValueStorage[operationName] = rejectOperation;
    const app = await startTestApp({ keyValueStorage });
    keyValueStorage[operationName] = operation;
    await app.connectTo(app.tv);
    expect(app.toastLog).toEqual([ERROR_MESSAGES.storageRead]);
    expect(app.adapters.analytics.events).toEqual([]);
    expect([app.getStatus(), keyValueStorage.items]).toEqual(['connected', createStoredData().items]);
});

test('a record of a later format version is kept', async () => {
    const laterRecord = '{"version":2,"data":{}}';
    const app = await startConnectedApp({ keyValueStorage: createStoredData({ [TV_KEY]: laterRecord }) });
    expect(app.adapters.keyValueStorage.items.get(TV_KEY)).toBe(laterRecord);
});

test('a failed write is reported and the remote still works', async () => {
    const app = await startConnectedApp({ keyValueStorage: { ...createMemoryStorage(), setItem: rejectOperation } });
    await app.pressKeys('Home');
    expect([app.toastLog, app.tv.getCommandLog()]).toEqual([[ERROR_MESSAGES.storageWrite], ['/keypress/Home']]);
});

test('names and order survive a restart, and an unedited name follows the device', async () => {
    const app = await startConnectedApp();
    await app.connectTo(app.stick);
    expect(() => app.devices.renameDevice(TV_PROFILE.serialNumber, '  ')).toThrow('name is empty');
    app.devices.renameDevice(TV_PROFILE.serialNumber, 'Den');
    app.devices.moveDevice(STICK_PROFILE.serialNumber, 0);
    app.stick.setState({ name: 'Study Stick' });
    expect(getDeviceNames(await app.restartApp())).toEqual(['Study Stick', 'Den']);
});

test('recent searches hold the newest 10 without duplicates', async () => {
    const app = await startTestApp();
    ['news', ' News '].forEach(app.recentSearches.addSearch);
    expect(getSearchTexts(app)).toEqual(['News']);
    [...'abcdefghij'].forEach(app.recentSearches.addSearch);
    app.recentSearches.removeSearch('c');
    expect(() => app.recentSearches.addSearch('x'.repeat(101))).toThrow('query length 101 > 100');
    expect(() => app.recentSearches.addSearch(' ')).toThrow('query is empty');
    expect(getSearchTexts(await app.restartApp())).toEqual([...'jihgfedba']);
});

test('Clear all data returns to the first run and leaves foreign keys alone', async () => {
    const app = await startConnectedApp({ keyValueStorage: createStoredData({ other: 'value' }) });
    await app.dataRemoval.clearAllData();
    await advanceTime(60000);
    expect([...app.adapters.keyValueStorage.items.keys()]).toEqual(['other']);
    expect([app.getStatus(), getDeviceNames(app), getSearchTexts(app)]).toEqual(['idle', [], []]);
    expect(app.settings.store.getState()).toMatchObject({ autoConnect: true, haptics: true, defaultDeviceId: null });
});
