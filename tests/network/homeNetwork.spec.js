import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { test as baseTest, expect } from '@playwright/test';
import { STICK_PROFILE, TV_PROFILE } from '../../dev/fakeDevice/profiles.js';
import { waitForState } from '../../utils/stores.js';
import { createAppDriver } from '../browser/support/appDriver.js';
import { expectCommands, expectDeviceState } from '../browser/support/fixtures.js';
import { startNamespaceNetwork } from './support/namespaceNetwork.js';
import { scanAndConnect, scanForDevice } from './support/serviceDriver.js';

const test = baseTest.extend({
    profiles: [[TV_PROFILE, STICK_PROFILE], { option: true }],
    network: async ({ profiles }, provideFixture) => {
        const network = await startNamespaceNetwork(profiles);
        await provideFixture(network);
        await network.close();
    },
    tv: ({ network }, provideFixture) => provideFixture(network.devices[0]),
    app: async ({ network }, provideFixture) =>
        provideFixture(await scanAndConnect(await network.startApp(), TV_PROFILE)),
});

const waitForStatus = (app, expectedStatus) =>
    waitForState(app.connection.store, ({ status }) => status === expectedStatus);

test('multicast alone finds both devices', async ({ network }) => {
    // Without the phone's address there is no sweep.
    const app = await network.startApp({ networkMonitor: { subscribe: (listener) => listener({ isWifi: true }) } });
    expect(await scanForDevice(app, TV_PROFILE)).toMatchObject({ friendlyName: 'Living Room TV', ip: TV_PROFILE.ip });
    expect(await scanForDevice(app, STICK_PROFILE)).toMatchObject({ friendlyName: 'Office Stick' });
});

test('the sweep finds the first and last address of the /24', async ({ network }) => {
    await network.setAddresses(['192.168.1.254', '192.168.1.1']);
    for (const device of network.devices) await device.setState({ isSsdpBlocked: true });
    const app = await network.startApp();
    await scanForDevice(app, TV_PROFILE);
    expect(app.scanner.store.getState().foundDevices.map(({ ip }) => ip)).toEqual(['192.168.1.1', '192.168.1.254']);
});

test('without UDP, a device that answers 401 is listed by name', async ({ network, tv }) => {
    await tv.setState({ accessMode: 'disabled' });
    const app = await network.startApp({ createUdpSocket: () => Promise.reject(new Error('Native module is null')) });
    expect(await scanForDevice(app, TV_PROFILE)).toMatchObject({ friendlyName: 'Living Room TV' });
});

test('256 characters arrive unchanged over TCP', async ({ app, tv }) => {
    const text = "a b+/%?#&'é€😀.\\z".repeat(16);
    app.textSync.setText(text);
    app.textSync.submitText();
    await expectDeviceState(tv, { submittedTexts: [text] });
});

test('the default TV at a new address connects at launch', async ({ app, network }) => {
    app.devices.renameDevice(TV_PROFILE.serialNumber, 'Den');
    await network.setAddresses(['192.168.1.77', STICK_PROFILE.ip]);
    const restartedApp = await network.startApp({ keyValueStorage: app.adapters.keyValueStorage });
    await waitForStatus(restartedApp, 'connected');
    expect(restartedApp.devices.getDevices()).toMatchObject([{ name: 'Den', ip: '192.168.1.77' }]);
});

test('without SSDP, a TV that moved reconnects, and the keys of the outage never arrive', async ({
    app,
    network,
    tv,
}) => {
    await tv.setState({ isSsdpBlocked: true });
    await network.setAddresses(['192.168.1.120', STICK_PROFILE.ip]);
    Array(10).fill('Down').forEach(app.keyInput.pressKey);
    await waitForStatus(app, 'unreachable');
    await waitForStatus(app, 'connected');
    app.keyInput.pressKey('Home');
    await expectCommands(tv, ['/keypress/Home']);
});

test('after an address swap in the background, the other device receives no POST', async ({ app, network, tv }) => {
    app.adapters.lifecycleMonitor.emit({ isForeground: false });
    await network.setAddresses([STICK_PROFILE.ip, TV_PROFILE.ip]);
    app.adapters.lifecycleMonitor.emit({ isForeground: true });
    app.keyInput.pressKey('Back');
    await waitForStatus(app, 'unreachable');
    await waitForStatus(app, 'connected');
    app.keyInput.pressKey('Home');
    await expectCommands(tv, ['/keypress/Home']);
    await expectCommands(network.devices[1], []);
});

test('a broadcast wakes a TV in deep sleep, which gets one PowerOn', async ({ app, network, tv }) => {
    await tv.setState({ isDeepSleep: true, ignoredMagicPacketCount: 1, wakeDelayMs: 1000 });
    // The packet to the last known address cannot arrive, which leaves the broadcast.
    await network.setAddresses(['192.168.1.77', STICK_PROFILE.ip]);
    app.keyInput.pressKey('Power');
    await waitForState(app.toasts.store, ({ message }) => message === 'Living Room TV is on.');
    await expectCommands(tv, ['/keypress/PowerOn']);
});

test('the preview with --lan finds a device and controls it', async ({ page, tv }) => {
    const preview = spawn(process.execPath, ['dev/scripts/startPreview.js', '--port', '0', '--lan']);
    try {
        const [output] = await once(preview.stdout, 'data');
        const driver = await createAppDriver(page, /http\S+/.exec(output)[0]);
        const relayFrames = [];
        page.on('websocket', (webSocket) => webSocket.on('framereceived', ({ payload }) => relayFrames.push(payload)));
        await driver.connectDevice();
        await driver.tapButton('Volume up');
        await expectDeviceState(tv, { volume: 21 });
        expect(relayFrames.join()).toContain(`uuid:roku:ecp:${TV_PROFILE.serialNumber}`);
    } finally {
        preview.kill();
    }
});
