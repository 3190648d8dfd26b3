import { renderSsdpResponse } from '../../dev/fakeDevice/documents.js';
import { LIMITED_TV_PROFILE, STICK_PROFILE, TV_PROFILE } from '../../dev/fakeDevice/profiles.js';
import { advanceTime, startConnectedApp, startTestApp } from '../support/testApp.js';

const MULTICAST_BLOCKED = { isMulticastBlocked: true };
const getFoundNames = (app) => app.scanner.store.getState().foundDevices.map(({ friendlyName }) => friendlyName);
const getProbedHosts = (app) => new Set(app.traffic.requests.map(({ url }) => new URL(url).hostname));

async function scanFor(durationMs, options) {
    const app = await startTestApp(options);
    app.scanner.requestScans();
    await advanceTime(durationMs);
    return app;
}

/** A `createUdpSocket` adapter that answers every datagram with `responses`, a list of `[text, senderIp]`. */
function createResponder(responses) {
    return async ({ onMessage }) => ({
        send: async () => responses.forEach((response) => onMessage(...response)),
        close() {},
    });
}

test('a scan moves idle to scanning, lists devices at once, and ends at 8 s without a sweep', async () => {
    const app = await scanFor(1);
    expect(getFoundNames(app)).toEqual(['Living Room TV', 'Office Stick']);
    await advanceTime(7998);
    expect(app.getStatus()).toBe('scanning');
    await advanceTime(1);
    expect(app.statusLog).toEqual(['scanning', 'idle']);
    expect(app.traffic.datagrams.map(({ time }) => time)).toEqual([0, 100, 300, 700, 1500, 3000, 5000]);
    expect(app.traffic.requests).toHaveLength(2);
    expect([app.traffic.openSocketCount, jest.getTimerCount()]).toEqual([0, 0]);
});

test('a device that answers later is appended, and a rescan keeps the order', async () => {
    const app = await scanFor(301, { profiles: [{ ...TV_PROFILE, lostSsdpCount: 2 }, STICK_PROFILE] });
    expect(getFoundNames(app)).toEqual(['Office Stick', 'Living Room TV']);
    app.scanner.startScan({ isRescan: true });
    await advanceTime(8000);
    expect(getFoundNames(app)).toEqual(['Office Stick', 'Living Room TV']);
    expect(getProbedHosts(app).size).toBe(253);
});

test('a device that no longer answers is removed when the next scan ends', async () => {
    const app = await scanFor(8000);
    app.stick.setState({ fault: 'unplug' });
    app.scanner.startScan();
    await advanceTime(8000);
    expect(getFoundNames(app)).toEqual(['Living Room TV']);
});

test.each([1, 9, 128, 254])('without SSDP, the sweep finds 192.168.1.%i within 4 s', async (host) => {
    const app = await scanFor(4000, {
        profiles: [{ ...TV_PROFILE, ip: `192.168.1.${host}` }],
        networkState: MULTICAST_BLOCKED,
    });
    expect(getFoundNames(app)).toEqual(['Living Room TV']);
    expect(app.traffic.maxRequestCount).toBe(56);
    expect(getProbedHosts(app).size).toBe(253);
});

test('if the UDP module fails to load, the sweep starts at once', async () => {
    const app = await scanFor(200, { createUdpSocket: () => Promise.reject(new Error('Native module is null')) });
    expect(getFoundNames(app)).toEqual(['Living Room TV']);
});

test('successive sweeps of a /22 start with the own /24 and resume in the rest', async () => {
    const networkState = { ...MULTICAST_BLOCKED, ipAddress: '192.168.4.10', subnetMask: '255.255.252.0' };
    const app = await scanFor(3000, { profiles: [{ ...TV_PROFILE, ip: '192.168.7.254' }], networkState });
    expect([...getProbedHosts(app)].filter((host) => !host.startsWith('192.168.4.'))).toEqual([]);
    await advanceTime(5000);
    for (let rescanIndex = 0; rescanIndex < 2; rescanIndex++) {
        app.scanner.startScan({ isRescan: true });
        await advanceTime(8000);
    }
    expect(getFoundNames(app)).toEqual(['Living Room TV']);
});

test.each([[{ ipAddress: '203.0.113.7' }], [{ ipAddress: null }], [{ isWifi: false }]])(
    'no sweep on %j',
    async (state) => {
        const app = await scanFor(8000, { networkState: { ...MULTICAST_BLOCKED, ...state } });
        expect(app.traffic.requests).toEqual([]);
    },
);

test('scanning is disabled without Wi-Fi and starts when Wi-Fi returns', async () => {
    const app = await scanFor(1000, { networkState: { isWifi: false } });
    expect([app.getStatus(), app.traffic.datagrams]).toEqual(['idle', []]);
    app.network.setState({ isWifi: true });
    await advanceTime(1);
    expect(getFoundNames(app)).toHaveLength(2);
});

test('a scan repeats when the app becomes active after the iOS permission prompt', async () => {
    const app = await scanFor(9000, { profiles: [{ ...TV_PROFILE, fault: 'unplug' }] });
    app.tv.setState({ fault: 'none' });
    await app.setForeground(true);
    expect(getFoundNames(app)).toEqual(['Living Room TV']);
});

test('a scan falls back to the last known address, also outside the subnet', async () => {
    const app = await startConnectedApp({
        profiles: [{ ...TV_PROFILE, ip: '10.0.0.5' }],
        networkState: MULTICAST_BLOCKED,
    });
    app.scanner.requestScans();
    await advanceTime(1);
    expect(getFoundNames(app)).toEqual(['Living Room TV']);
});

test('a lighting bridge and a forged location are ignored, and repeated responses give one row', async () => {
    const response = renderSsdpResponse({ ...TV_PROFILE, port: 8060 });
    const changeHeaderCase = (convertCase) => response.replace(/^[\w-]+:/gm, convertCase);
    const createUdpSocket = createResponder([
        [
            'HTTP/1.1 200 OK\r\nST: upnp:rootdevice\r\nLOCATION: http://192.168.1.2:80/description.xml\r\n\r\n',
            '192.168.1.2',
        ],
        [response.replace(TV_PROFILE.ip, '192.168.1.1'), '192.168.1.3'],
        [response, TV_PROFILE.ip],
        [changeHeaderCase((name) => name.toLowerCase()), TV_PROFILE.ip],
        [changeHeaderCase((name) => name.toUpperCase()), TV_PROFILE.ip],
    ]);
    const app = await scanFor(8000, { createUdpSocket });
    expect(getFoundNames(app)).toEqual(['Living Room TV']);
    expect(app.traffic.requests).toHaveLength(1);
});

test('the port comes from LOCATION', async () => {
    const app = await scanFor(1, { profiles: [{ ...TV_PROFILE, port: 8061 }] });
    expect(app.scanner.store.getState().foundDevices).toMatchObject([{ port: 8061 }]);
});

test.each(['limited', 'disabled'])('a device in %s mode is listed by name', async (accessMode) => {
    const app = await scanFor(1, { profiles: [{ ...LIMITED_TV_PROFILE, accessMode }] });
    expect(getFoundNames(app)).toEqual(['Bedroom TV']);
});

test('a device that refuses every request is listed from its SSDP response and is denied', async () => {
    const app = await startTestApp({ profiles: [TV_PROFILE] });
    app.tv.setInterceptor(() => ({ response: { status: 403 } }));
    app.scanner.requestScans();
    await advanceTime(1);
    app.connection.connectDevice(app.scanner.store.getState().foundDevices[0]);
    await app.pressKeys('Home');
    expect(app.connection.getDevice()).toMatchObject({ id: TV_PROFILE.serialNumber, name: 'Streaming device' });
    expect([app.getStatus(), app.tv.getCommandLog()]).toEqual(['denied', []]);
});

test('a tap on a device cancels the sweep', async () => {
    const app = await scanFor(1000, { networkState: MULTICAST_BLOCKED });
    expect(app.traffic.openRequests.size).toBe(56);
    await app.connectTo(app.tv);
    await advanceTime(1000);
    expect([app.getStatus(), app.traffic.openRequests.size]).toEqual(['connected', 0]);
});

test('a scan lists at most 100 devices', async () => {
    const profiles = Array.from({ length: 120 }, (_, index) => ({
        ...STICK_PROFILE,
        serialNumber: `S${index}`,
        ip: `192.168.1.${100 + index}`,
    }));
    expect(getFoundNames(await scanFor(8000, { profiles }))).toHaveLength(100);
});

test('a manual address is probed, and nothing is stored if that fails', async () => {
    const app = await startTestApp();
    await expect(app.prober.probeAddressInput(' 192,168,1,20 ')).resolves.toMatchObject({
        id: TV_PROFILE.serialNumber,
    });
    app.tv.setInterceptor(() => ({ response: { status: 200, body: '<html><body>Router</body></html>' } }));
    await expect(app.prober.probeAddressInput('192.168.1.20')).rejects.toMatchObject({ code: 'notDevice' });
    const assertion = expect(app.prober.probeAddressInput('192.168.1.99')).rejects.toMatchObject({
        code: 'unreachable',
    });
    await advanceTime(3000);
    await assertion;
    expect(app.adapters.keyValueStorage.items.size).toBe(0);
});
