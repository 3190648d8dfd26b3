import { ERROR_MESSAGES } from '../../constants/messages.js';
import { STICK_PROFILE, TV_PROFILE } from '../../dev/fakeDevice/profiles.js';
import { advanceTime, startConnectedApp } from '../support/testApp.js';

const getWakeStatus = (app) => app.wakeUp.store.getState().status;
const getMagicPackets = (app) => app.traffic.datagrams.filter(({ port }) => port === 9);

async function startSleepingApp(options) {
    const app = await startConnectedApp(options);
    app.tv.setState({ isDeepSleep: true });
    await advanceTime(40000);
    return app;
}

test('a TV gets PowerOff when on and PowerOn in standby', async () => {
    const app = await startConnectedApp();
    await app.pressKeys('Power', 'Power', 'Home');
    expect(app.tv.getCommandLog()).toEqual(['/keypress/PowerOff', '/keypress/PowerOn', '/keypress/Home']);
});

test('a TV that entered standby 1 s after the last probe gets PowerOn', async () => {
    const app = await startConnectedApp();
    await advanceTime(1000);
    app.tv.setState({ isOn: false });
    await app.pressKeys('Power');
    expect(app.tv.getCommandLog()).toEqual(['/keypress/PowerOn']);
});

test('a stick, and a TV without power-mode, get Power', async () => {
    const app = await startConnectedApp();
    const body = `<device-info><serial-number>${TV_PROFILE.serialNumber}</serial-number><is-tv>true</is-tv></device-info>`;
    app.tv.setInterceptor(({ path }) => path === '/query/device-info' && { response: { status: 200, body } });
    await app.pressKeys('Power');
    await app.connectTo(app.stick);
    await app.pressKeys('Power');
    expect([app.tv.getCommandLog(), app.stick.getCommandLog()]).toEqual([['/keypress/Power'], ['/keypress/Power']]);
});

test('a stick that stops answering is reported as possibly off', async () => {
    const app = await startConnectedApp();
    await app.connectTo(app.stick);
    app.stick.setState({ fault: 'refuse' });
    await app.pressKeys('Power');
    expect(app.toastLog).toEqual([ERROR_MESSAGES.fullyOff]);
});

test('a PowerOff whose response is lost does not wake the TV again', async () => {
    const app = await startConnectedApp();
    app.tv.setInterceptor(({ method }) => method === 'POST' && { fault: 'drop' });
    await app.pressKeys('Power');
    await advanceTime(30000);
    expect([app.tv.getCommandLog(), getMagicPackets(app)]).toEqual([['/keypress/PowerOff'], []]);
});

test('a TV in deep sleep that ignores the first packets gets exactly one PowerOn', async () => {
    const app = await startSleepingApp({
        profiles: [{ ...TV_PROFILE, ignoredMagicPacketCount: 2, wakeDelayMs: 6000 }],
    });
    await app.pressKeys('Power');
    await advanceTime(6000);
    await app.pressKeys('Power');
    expect(getWakeStatus(app)).toBe('waking');
    await advanceTime(2000);
    expect([app.getStatus(), getWakeStatus(app), app.toastLog]).toEqual([
        'connected',
        'idle',
        ['Living Room TV is on.'],
    ]);
    await advanceTime(30000);
    expect(app.tv.getCommandLog()).toEqual(['/keypress/PowerOn']);
    expect(new Set(getMagicPackets(app).map(({ ip }) => ip))).toEqual(new Set(['192.168.1.255', TV_PROFILE.ip]));
});

test('Power wakes a TV whose deep sleep was not yet noticed, also at a new address', async () => {
    const app = await startConnectedApp({ networkState: { isMulticastBlocked: true } });
    app.tv.setState({ isDeepSleep: true, wakeDelayMs: 9000, ip: '192.168.1.200' });
    await app.pressKeys('Power');
    await advanceTime(23000);
    expect(app.tv.getCommandLog()).toEqual(['/keypress/PowerOn']);
});

test('a TV that does not wake is reported after 20 s and gets no late PowerOn', async () => {
    const app = await startSleepingApp({ profiles: [{ ...TV_PROFILE, wakeDelayMs: 30000 }] });
    await app.pressKeys('Power');
    await advanceTime(20000);
    expect([getWakeStatus(app), getMagicPackets(app).length]).toEqual(['failed', 40]);
    await advanceTime(20000);
    expect([getWakeStatus(app), app.getStatus(), app.tv.getCommandLog()]).toEqual(['idle', 'connected', []]);
});

test('a TV that stays in standby after PowerOn is not reported as on', async () => {
    const app = await startSleepingApp();
    app.tv.setInterceptor(({ method }) => method === 'POST' && { response: { status: 200 } });
    await app.pressKeys('Power');
    await advanceTime(20000);
    expect(app.toastLog).toEqual([ERROR_MESSAGES.stillInStandby]);
});

test.each([
    ['a stick', { profiles: [STICK_PROFILE] }],
    ['no MAC address', { profiles: [{ ...TV_PROFILE, macAddress: undefined }] }],
    ['no UDP', { createUdpSocket: () => Promise.reject(new Error('Native module is null')) }],
])('with %s the failure is reported at once', async (_, options) => {
    const app = await startSleepingApp(options);
    await app.pressKeys('Power');
    expect(getWakeStatus(app)).toBe('failed');
});

test('a device switch cancels waking', async () => {
    const app = await startSleepingApp();
    await app.pressKeys('Power');
    await app.connectTo(app.stick);
    await advanceTime(30000);
    expect([getWakeStatus(app), app.tv.getCommandLog(), app.stick.getCommandLog()]).toEqual(['idle', [], []]);
});
