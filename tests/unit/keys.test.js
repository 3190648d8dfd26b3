import { ERROR_MESSAGES, REMOTE_TEXT } from '../../constants/messages.js';
import { advanceTime, startConnectedApp } from '../support/testApp.js';

let app;
beforeEach(async () => (app = await startConnectedApp()));

async function holdKey(key, durationMs = 400) {
    app.keyInput.beginPress(key);
    await advanceTime(durationMs);
}

describe('queue', () => {
    test('keys, launch, tune and search are sent one at a time, in order', async () => {
        app.tv.setState({ latencyMs: 100 });
        app.keyInput.pressKey('Home');
        app.commands.launchApp('1000');
        app.commands.tuneChannel('7.10');
        app.commands.searchOnDevice('tom & jerry?');
        app.keyInput.pressKey('Down');
        await advanceTime(500);
        expect(app.tv.getCommandLog()).toEqual([
            '/keypress/Home',
            '/launch/1000',
            '/launch/tvinput.dtv?ch=7.10&chan=7.10&lcn=7.10',
            '/search/browse?keyword=tom%20%26%20jerry%3F',
            '/keypress/Down',
        ]);
        expect(app.traffic.maxCommandCount).toBe(1);
    });

    test('more than 20 pending items drop the oldest', async () => {
        await app.pressKeys('Home', 'Up', 'Up', ...Array(20).fill('Down'));
        expect(app.tv.getCommandLog()).toEqual(['/keypress/Home', ...Array(20).fill('/keypress/Down')]);
        expect(app.toastLog).toEqual([ERROR_MESSAGES.overflow]);
    });

    test('overflow drops neither text nor keyup', async () => {
        app.tv.setState({ latencyMs: 200 });
        await holdKey('Right');
        app.keyInput.endPress('Right');
        app.textSync.setText('abc');
        await app.pressKeys(...Array(40).fill('Down'));
        await advanceTime(6000);
        expect(app.tv.getState()).toMatchObject({ text: 'abc', heldKeys: [] });
        expect(app.tv.getCommandLog().slice(5)).toEqual(Array(18).fill('/keypress/Down'));
    });

    test.each([
        [{ fault: 'drop' }, 'notSent'],
        [{ response: { status: 503 } }, 'busy'],
        [{ response: { status: 400 } }, 'rejected'],
    ])(
        'a key that fails with %j shows one toast, is not retried, and does not cost the next key',
        async (interception, errorCode) => {
            app.tv.setInterceptor(({ path }) => path.endsWith('VolumeUp') && interception);
            await app.pressKeys('VolumeUp', 'Select');
            await advanceTime(20000);
            expect(app.tv.getCommandLog()).toEqual(['/keypress/VolumeUp', '/keypress/Select']);
            expect(app.toastLog).toEqual([ERROR_MESSAGES[errorCode]]);
            expect(app.adapters.haptics.log).toEqual(['light', 'medium', 'error']);
        },
    );

    test.each(['unplug', 'refuse'])(
        'ten keys during an outage (%s) give one message and never arrive',
        async (fault) => {
            app.tv.setState({ fault });
            for (let pressIndex = 0; pressIndex < 10; pressIndex++) {
                await app.pressKeys('Down');
                await advanceTime(450);
            }
            app.tv.setState({ fault: 'none' });
            await advanceTime(20000);
            expect([app.getStatus(), app.tv.getCommandLog()]).toEqual(['connected', []]);
            expect(app.toastLog).toEqual([ERROR_MESSAGES.notSent]);
        },
    );

    test('a timeout discards pending keys, and a key pressed during the following probe is sent', async () => {
        app.tv.setState({ latencyMs: 200 });
        app.tv.setInterceptor(({ path }) => path.endsWith('Home') && { fault: 'delay' });
        await app.pressKeys('Home', 'Down');
        await advanceTime(3050);
        await app.pressKeys('Up');
        await advanceTime(500);
        expect(app.tv.getCommandLog()).toEqual(['/keypress/Home', '/keypress/Up']);
    });

    test('after foregrounding, keys wait for the probe', async () => {
        await app.setForeground(false);
        app.tv.setState({ latencyMs: 1500 });
        await app.setForeground(true);
        await app.pressKeys('Home');
        expect(app.tv.getCommandLog()).toEqual([]);
        await advanceTime(1500);
        expect(app.tv.getCommandLog()).toEqual(['/keypress/Home']);
    });

    test('when Wi-Fi returns, keys wait for the probe', async () => {
        app.tv.setState({ latencyMs: 300 });
        app.network.setState({ isWifi: false });
        app.network.setState({ isWifi: true });
        await app.pressKeys('Power');
        await advanceTime(1000);
        expect(app.tv.getCommandLog()).toEqual(['/keypress/PowerOff']);
    });

    test('pending keys never reach the next device', async () => {
        app.tv.setState({ latencyMs: 500 });
        await app.pressKeys('Up', 'Down', 'Down');
        await app.connectTo(app.stick);
        await app.pressKeys('Home');
        await advanceTime(3000);
        expect([app.tv.getCommandLog(), app.stick.getCommandLog()]).toEqual([['/keypress/Up'], ['/keypress/Home']]);
    });
});

describe('holds', () => {
    test.each(['Up', 'Down', 'Left', 'Right', 'Select', 'Rev', 'Fwd'])(
        '%s is a press below 350 ms and a hold from then on',
        async (key) => {
            await holdKey(key, 349);
            expect(app.tv.getCommandLog()).toEqual([]);
            app.keyInput.endPress(key);
            await holdKey(key, 350);
            app.keyInput.endPress(key);
            await advanceTime();
            expect(app.tv.getCommandLog()).toEqual([`/keypress/${key}`, `/keydown/${key}`, `/keyup/${key}`]);
        },
    );

    test('Home is sent once on touch-down, and a cancelled Power is not sent', async () => {
        await holdKey('Home', 0);
        await holdKey('Power', 2000);
        app.keyInput.cancelPresses();
        await advanceTime();
        expect(app.tv.getCommandLog()).toEqual(['/keypress/Home']);
    });

    test.each([
        ['gesture cancel', () => app.keyInput.endPress('Right', { isCancelled: true })],
        ['navigation', () => app.keyInput.cancelPresses()],
        ['backgrounding', () => app.setForeground(false)],
        ['a device switch', () => app.connectTo(app.stick)],
        ['Clear all data', () => app.dataRemoval.clearAllData()],
    ])('%s releases a held key once', async (_, interruptHold) => {
        await holdKey('Right');
        await interruptHold();
        app.keyInput.endPress('Right');
        await advanceTime(20000);
        expect(app.tv.getCommandLog()).toEqual(['/keydown/Right', '/keyup/Right']);
        expect(app.stick.getCommandLog()).toEqual([]);
    });

    test('a failed keyup is sent at the next contact', async () => {
        await holdKey('Right');
        app.tv.setState({ fault: 'unplug' });
        app.keyInput.endPress('Right');
        await advanceTime(90000);
        app.tv.setState({ fault: 'none' });
        await advanceTime(40000);
        expect(app.tv.getCommandLog()).toEqual(['/keydown/Right', '/keyup/Right']);
    });

    test('a denied keydown needs no keyup and starts no search', async () => {
        app.tv.setState({ accessMode: 'limited' });
        await holdKey('Right');
        app.keyInput.endPress('Right');
        await advanceTime(20000);
        expect([app.tv.getCommandLog(), app.traffic.datagrams]).toEqual([['/keydown/Right'], []]);
    });

    test('a repeated keyup that times out discards the keys behind it', async () => {
        const faults = ['refuse', 'unplug'];
        await holdKey('Right');
        app.tv.setInterceptor(({ path }) => path === '/keyup/Right' && { fault: faults.shift() });
        app.keyInput.endPress('Right');
        await advanceTime(100);
        await app.pressKeys('Down', 'Select');
        await advanceTime(20000);
        expect(app.tv.getCommandLog()).toEqual(['/keydown/Right', '/keyup/Right']);
    });

    test('a held volume key repeats without a backlog', async () => {
        app.tv.setState({ latencyMs: 400 });
        await holdKey('VolumeUp', 3000);
        app.keyInput.endPress('VolumeUp');
        expect(app.tv.getState().volume).toBe(27);
        await advanceTime(5000);
        expect(app.tv.getState().volume).toBe(27);
    });
});

describe('feedback', () => {
    test('the haptics setting stops all haptics', async () => {
        app.settings.updateSettings({ haptics: false });
        app.tv.setState({ fault: 'refuse' });
        await app.pressKeys('Home');
        expect(app.adapters.haptics.log).toEqual([]);
    });

    test('the HDMI-CEC hint shows once, and only for a player without volume control', async () => {
        await app.pressKeys('VolumeUp');
        expect(app.toastLog).toEqual([]);
        await app.connectTo(app.stick);
        await app.pressKeys('VolumeUp');
        expect(app.toastLog).toEqual([REMOTE_TEXT.volumeHint]);
        app = await app.restartApp();
        await app.pressKeys('VolumeUp');
        expect([app.toastLog, app.stick.getCommandLog().length]).toEqual([[], 2]);
    });

    test('the screen stays awake on Remote until 5 idle minutes pass', async () => {
        const releaseLock = app.wakeLock.acquireLock();
        await advanceTime(299000);
        await app.pressKeys('Home');
        await advanceTime(299000);
        expect(app.adapters.keepAwake.log).toEqual([true]);
        await advanceTime(1000);
        await app.pressKeys('Home');
        releaseLock();
        expect(app.adapters.keepAwake.log).toEqual([true, false, true, false]);
    });
});
