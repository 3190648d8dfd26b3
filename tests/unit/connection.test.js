import { STICK_PROFILE, TV_PROFILE } from '../../dev/fakeDevice/profiles.js';
import { advanceTime, startConnectedApp, startTestApp } from '../support/testApp.js';

const TV_ID = TV_PROFILE.serialNumber;
const getProbeTimes = (app, ip = TV_PROFILE.ip) =>
    app.traffic.requests.filter(({ url }) => url === `http://${ip}:8060/query/device-info`).map(({ time }) => time);
const startWithTv = (changes) => startConnectedApp({ profiles: [{ ...TV_PROFILE, ...changes }] });

describe('states', () => {
    test('a probe answered within 3 s connects and stores the default device', async () => {
        const app = await startWithTv({ latencyMs: 2900 });
        await advanceTime(2900);
        expect(app.statusLog).toEqual(['connecting', 'connected']);
        expect(app.settings.store.getState().defaultDeviceId).toBe(TV_ID);
    });

    test.each([
        ['delay', 3000],
        ['unplug', 3000],
        ['refuse', 0],
        ['drop', 0],
    ])('fault %s gives unreachable after %i ms', async (fault, delayMs) => {
        const app = await startWithTv({ fault });
        await advanceTime(delayMs);
        expect(app.statusLog).toEqual(['connecting', 'unreachable']);
    });

    test('probes run every 15 s, and only two consecutive failures give unreachable', async () => {
        const app = await startConnectedApp();
        for (const fault of ['refuse', 'none', 'refuse']) {
            app.tv.setState({ fault });
            await advanceTime(15000);
        }
        expect(getProbeTimes(app)).toEqual([0, 15000, 30000, 45000]);
        expect(app.getStatus()).toBe('connected');
        await advanceTime(15000);
        expect(app.getStatus()).toBe('unreachable');
    });

    test('the background stops probing and the foreground probes at once', async () => {
        const app = await startConnectedApp();
        await app.setForeground(false);
        expect(jest.getTimerCount()).toBe(0);
        await advanceTime(60000);
        await app.setForeground(true);
        expect(getProbeTimes(app)).toEqual([0, 60000]);
    });

    test('losing Wi-Fi stops all traffic, and regaining it reconnects', async () => {
        const app = await startConnectedApp();
        app.network.setState({ isWifi: false });
        await advanceTime(60000);
        expect(app.connection.store.getState()).toMatchObject({ status: 'unreachable', lastError: 'noWifi' });
        app.network.setState({ isWifi: true });
        await advanceTime();
        expect([app.getStatus(), getProbeTimes(app)]).toEqual(['connected', [0, 60000]]);
    });

    test('a late response of the previous device is ignored', async () => {
        const app = await startConnectedApp({
            profiles: [{ ...TV_PROFILE, latencyMs: 1000, accessMode: 'limited' }, STICK_PROFILE],
        });
        await app.connectTo(app.stick);
        await advanceTime(5000);
        expect(app.statusLog).toEqual(['connecting', 'connected']);
    });

    test('the active app follows probes and launches', async () => {
        const app = await startConnectedApp();
        app.tv.setState({ activeAppId: '1001' });
        await advanceTime(15000);
        expect(app.activeApp.store.getState().app).toEqual({ appId: '1001', name: 'Sports' });
        await app.commands.launchApp('1000');
        await advanceTime();
        expect(app.activeApp.store.getState().app.name).toBe('Cinema');
    });
});

describe('denied', () => {
    test.each([[{ accessMode: 'limited' }], [{ accessMode: 'disabled' }], [{ fault: 'forbid' }]])(
        '%j never shows as connected, and clears once the setting changes',
        async (changes) => {
            const app = await startWithTv(changes);
            await advanceTime(30000);
            expect([app.statusLog, app.tv.getCommandLog()]).toEqual([['connecting', 'denied'], []]);
            app.tv.setState({ accessMode: 'enabled', fault: 'none' });
            await advanceTime(2000);
            expect([app.getStatus(), app.tv.getCommandLog()]).toEqual(['connected', ['/keyup/Lit_a']]);
            expect(app.connection.getDevice()).toMatchObject({ name: 'Living Room TV', isTv: true });
        },
    );

    test('without ecp-setting-mode, the first rejected key gives denied without flapping', async () => {
        const app = await startWithTv({ accessMode: 'limited', softwareVersion: '12.0.0' });
        await app.pressKeys('Home');
        await advanceTime(20000);
        await app.setForeground(false);
        await app.setForeground(true);
        await advanceTime(20000);
        expect(app.statusLog).toEqual(['connecting', 'connected', 'denied']);
        app.tv.setState({ accessMode: 'enabled' });
        await advanceTime(2000);
        expect([app.getStatus(), app.tv.getState().text, app.toastLog.length]).toEqual(['connected', '', 1]);
    });

    test('a refused app list gives denied once, also if keys are accepted', async () => {
        const app = await startConnectedApp();
        app.tv.setInterceptor(({ path }) => path === '/query/apps' && { response: { status: 403 } });
        for (let refreshIndex = 0; refreshIndex < 3; refreshIndex++) {
            await app.catalog.apps.refreshEntries();
            await advanceTime(2000);
        }
        expect(app.statusLog).toEqual(['connecting', 'connected', 'denied', 'connected']);
    });

    test('Forget ends a denial', async () => {
        const app = await startWithTv({ accessMode: 'limited' });
        await app.dataRemoval.forgetDevice(TV_ID);
        app.tv.setState({ accessMode: 'enabled' });
        await app.connectTo(app.tv);
        expect(app.statusLog.slice(2)).toEqual(['idle', 'connecting', 'connected']);
    });

    test('two unanswered probes turn denied into unreachable', async () => {
        const app = await startWithTv({ accessMode: 'limited' });
        app.tv.setState({ fault: 'refuse' });
        await advanceTime(2000);
        expect(app.getStatus()).toBe('denied');
        await advanceTime(2000);
        expect(app.getStatus()).toBe('unreachable');
    });

    test('Disabled mode keeps the stored capabilities', async () => {
        const app = await startConnectedApp();
        const device = app.connection.getDevice();
        app.tv.setState({ accessMode: 'disabled' });
        await advanceTime(15000);
        expect([app.getStatus(), app.connection.getDevice()]).toEqual(['denied', device]);
    });
});

describe('reconnection', () => {
    test('a renamed default TV at a new address keeps its record and cache', async () => {
        const firstRun = await startConnectedApp();
        firstRun.devices.renameDevice(TV_ID, ' Den ');
        await firstRun.catalog.apps.refreshEntries();
        firstRun.tv.setState({ ip: '192.168.1.77' });
        const app = await firstRun.restartApp();
        await advanceTime(400);
        expect(app.launchFlow.store.getState().phase).toBe('connected');
        expect(app.devices.getDevices()).toMatchObject([{ id: TV_ID, name: 'Den', ip: '192.168.1.77' }]);
        expect(app.catalog.apps.store.getState().entries).toHaveLength(TV_PROFILE.apps.length);
    });

    test('with multicast blocked, a TV that returns after a minute at a new address reconnects', async () => {
        const app = await startConnectedApp({ networkState: { isMulticastBlocked: true } });
        app.tv.setState({ fault: 'unplug' });
        await advanceTime(60000);
        app.tv.setState({ fault: 'none', ip: '192.168.1.200' });
        await advanceTime(25000);
        expect(app.statusLog).toEqual(['connecting', 'connected', 'unreachable', 'connected']);
        expect(app.connection.getDevice().ip).toBe('192.168.1.200');
    });

    test('a host that answers 401 at the old address does not block the search', async () => {
        const app = await startConnectedApp();
        app.tv.setState({ ip: '192.168.1.77' });
        app.stick.setState({ ip: TV_PROFILE.ip, isSsdpBlocked: true });
        app.stick.setInterceptor(() => ({ response: { status: 401 } }));
        await advanceTime(16000);
        expect([app.getStatus(), app.connection.getDevice().ip]).toEqual(['connected', '192.168.1.77']);
    });

    test('attempts stay within 5 s of each other, and sweeps back off to 60 s', async () => {
        const app = await startWithTv({ fault: 'unplug' });
        await advanceTime(300000);
        const getMaxGap = (times) => Math.max(...times.slice(1).map((time, index) => time - times[index]));
        expect(getMaxGap(getProbeTimes(app))).toBeLessThanOrEqual(5000);
        expect(getMaxGap(getProbeTimes(app, '192.168.1.11'))).toBeGreaterThan(50000);
        expect(getMaxGap(getProbeTimes(app, '192.168.1.11'))).toBeLessThanOrEqual(60000);
    });

    test.each(['enabled', 'disabled'])(
        'after an address swap in the background, a device in %s mode gets no POST',
        async (accessMode) => {
            const app = await startConnectedApp();
            await app.setForeground(false);
            app.tv.setState({ ip: STICK_PROFILE.ip });
            app.stick.setState({ ip: TV_PROFILE.ip, latencyMs: 100, accessMode });
            await app.setForeground(true);
            await app.pressKeys('Home', 'Power');
            await advanceTime(1000);
            await app.pressKeys('Back');
            expect(app.stick.getCommandLog()).toEqual([]);
            expect(app.tv.getCommandLog().at(-1)).toBe('/keypress/Back');
        },
    );
});

describe('launch', () => {
    test('an unplugged default device is offline after 2 s, and connects when it returns', async () => {
        const firstRun = await startConnectedApp();
        firstRun.tv.setState({ fault: 'unplug' });
        const app = await firstRun.restartApp();
        await advanceTime(2000);
        expect([app.launchFlow.store.getState().phase, app.getStatus()]).toEqual(['offline', 'unreachable']);
        app.tv.setState({ fault: 'none' });
        await advanceTime(2000);
        expect(app.getStatus()).toBe('connected');
    });

    test('with auto-connect off nothing is sent until the first key', async () => {
        const firstRun = await startConnectedApp();
        await firstRun.settings.updateSettings({ autoConnect: false });
        const app = await firstRun.restartApp();
        await advanceTime(20000);
        expect([app.launchFlow.store.getState().phase, app.traffic.requests]).toEqual(['manual', []]);
        await app.pressKeys('Home');
        expect(app.tv.getCommandLog()).toEqual(['/keypress/Home']);
    });

    test('an explicit default outlasts taps on other devices until it is forgotten', async () => {
        const app = await startConnectedApp();
        const getDefaultId = () => app.settings.store.getState().defaultDeviceId;
        app.settings.setDefaultDevice(TV_ID, { isExplicit: true });
        await app.connectTo(app.stick);
        expect(getDefaultId()).toBe(TV_ID);
        await app.dataRemoval.forgetDevice(TV_ID);
        expect(getDefaultId()).toBeNull();
        await app.connectTo(app.stick);
        expect(getDefaultId()).toBe(STICK_PROFILE.serialNumber);
    });
});

describe('diagnosis', () => {
    async function getDiagnosis(app) {
        app.diagnosis.runDiagnosis();
        await advanceTime(5000);
        const { passedCount, errorCode } = app.diagnosis.store.getState();
        return [passedCount, errorCode];
    }

    test.each([
        [{}, {}, [4, null]],
        [{ isWifi: false }, {}, [0, 'noWifi']],
        [{ ipAddress: '203.0.113.7' }, {}, [1, 'publicNetwork']],
        [{ ipAddress: null }, { fault: 'unplug' }, [1, 'noAddress']],
        [{ ipAddress: '192.168.2.10' }, { fault: 'unplug' }, [2, 'otherNetwork']],
        [{}, { fault: 'unplug' }, [2, 'unreachable']],
        [{}, { accessMode: 'disabled' }, [3, 'denied']],
        [{}, { accessMode: 'limited', softwareVersion: '12.0.0' }, [3, 'denied']],
    ])('network %j and device %j give %j', async (networkState, deviceState, expected) => {
        const app = await startConnectedApp();
        app.tv.setState(deviceState);
        app.network.setState(networkState);
        expect(await getDiagnosis(app)).toEqual(expected);
    });

    test('a denied device that was just unplugged fails the response check', async () => {
        const app = await startWithTv({ accessMode: 'limited' });
        app.tv.setState({ fault: 'unplug' });
        expect(await getDiagnosis(app)).toEqual([2, 'unreachable']);
    });

    test('without a selected device, any device on the network is tested', async () => {
        expect(await getDiagnosis(await startTestApp())).toEqual([4, null]);
        expect(await getDiagnosis(await startTestApp({ profiles: [] }))).toEqual([2, 'noDevices']);
    });
});
