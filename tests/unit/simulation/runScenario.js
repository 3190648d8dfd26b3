import assert from 'node:assert/strict';
import { STICK_PROFILE, TV_PROFILE } from '../../../dev/fakeDevice/profiles.js';
import { advanceTime, startConnectedApp } from '../../support/testApp.js';
import { ADDRESSES } from './actions.js';
import { createOracle } from './oracle.js';

const FIRST_UNIQUE_CODE_POINT = 0x4e00;
// Covers the request in flight and the keyup of both held keys, each timing out.
const RELEASE_DURATION_MS = 9000;
// Covers two failed probes and the longest sweep interval.
const RECOVERY_DURATION_MS = 100000;

function createActionHandlers(app, oracle) {
    const { devices } = app.network;
    const holdStartTimes = new Map();
    let nextCodePoint = FIRST_UNIQUE_CODE_POINT;

    function changeAddress({ deviceIndex, ip }) {
        const [device, otherDevice] = [devices[deviceIndex], devices[1 - deviceIndex]];
        if (otherDevice.getState().ip === ip) oracle.moveDevice(otherDevice, device.getState().ip);
        oracle.moveDevice(device, ip);
    }

    return {
        pressKey({ key, count }) {
            for (let pressIndex = 0; pressIndex < count; pressIndex++) {
                oracle.expectCommand(`/keypress/${key}`);
                app.keyInput.pressKey(key);
            }
        },
        beginHold({ key }) {
            oracle.expectHold(key);
            holdStartTimes.set(key, Date.now());
            app.keyInput.beginPress(key);
        },
        endHold({ key }) {
            if (Date.now() - holdStartTimes.get(key) < 350) oracle.expectCommand(`/keypress/${key}`);
            holdStartTimes.delete(key);
            app.keyInput.endPress(key);
        },
        // Each character is typed only once in a scenario, so a repeat or a reordering cannot be mistaken for another.
        typeText({ count }) {
            for (let characterIndex = 0; characterIndex < count; characterIndex++) {
                const character = String.fromCodePoint(nextCodePoint++);
                oracle.expectCommand(`/keypress/Lit_${encodeURIComponent(character)}`);
                app.textSync.setText(app.textSync.store.getState().text + character);
            }
            app.textSync.resetField();
        },
        selectDevice: ({ deviceIndex }) => app.connectTo(devices[deviceIndex]),
        setFault: ({ deviceIndex, fault }) => devices[deviceIndex].setState({ fault }),
        setLatency: ({ deviceIndex, latencyMs }) => devices[deviceIndex].setState({ latencyMs }),
        changeAddress,
        forgetDevice: ({ deviceIndex }) => app.dataRemoval.forgetDevice(devices[deviceIndex].getState().serialNumber),
        async enterBackground({ durationMs, hasSwap }) {
            await app.setForeground(false);
            await advanceTime(durationMs);
            if (durationMs > RELEASE_DURATION_MS) {
                const openCount = jest.getTimerCount() + app.traffic.openRequests.size + app.traffic.openSocketCount;
                assert.equal(openCount, 0, 'A timer or socket is open in the background');
            }
            if (hasSwap) changeAddress({ deviceIndex: 0, ip: devices[1].getState().ip });
            oracle.requireVerification();
            await app.setForeground(true);
        },
        async interruptWifi({ durationMs }) {
            app.network.setState({ isWifi: false });
            await advanceTime(durationMs);
            oracle.requireVerification();
            app.network.setState({ isWifi: true });
        },
        startScan: () => app.scanner.startScan(),
    };
}

/** Plays `steps` on a /29 network, ends all faults, and asserts every invariant. `tamperApp(app)` injects a defect. */
export async function runScenario({ isMulticastBlocked, steps }, tamperApp) {
    const app = await startConnectedApp({
        profiles: [TV_PROFILE, STICK_PROFILE].map((profile, index) => ({
            ...profile,
            ip: ADDRESSES[index],
            latencyMs: 20,
        })),
        networkState: { ipAddress: '192.168.1.1', subnetMask: '255.255.255.248', isMulticastBlocked },
    });
    const oracle = createOracle(app);
    const handlers = createActionHandlers(app, oracle);
    tamperApp?.(app);
    for (const [action, delayMs] of steps) {
        await handlers[action.type](action);
        await advanceTime(delayMs);
    }

    app.keyInput.cancelPresses();
    app.network.devices.forEach((device) => device.setState({ fault: 'none' }));
    if (!app.connection.getDevice()) await app.connectTo(app.tv);
    await advanceTime(RECOVERY_DURATION_MS);
    handlers.pressKey({ key: 'InstantReplay', count: 1 });
    await advanceTime(1000);

    const selectedDevice = app.network.devices.find(
        (device) => device.getState().serialNumber === app.connection.getDevice().id,
    );
    assert.equal(app.getStatus(), 'connected', 'No recovery after the last fault');
    assert.equal(selectedDevice.getCommandLog().at(-1), '/keypress/InstantReplay', 'A key is lost after recovery');
    assert.equal(app.traffic.maxCommandCount, 1, 'More than one command was in flight');
    oracle.assertCommands();
    oracle.assertHolds();
}
