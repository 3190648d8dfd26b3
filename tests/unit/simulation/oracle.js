import assert from 'node:assert/strict';

/** Compares what the user did with what the fake devices received. */
export function createOracle(app) {
    const expectedCommands = [];
    const expectedHolds = [];
    const receivedCommands = [];
    // A device that took over an address may receive another's commands until a probe reveals the change.
    const unprobedDevices = new Set();
    const getSelectedId = () => app.connection.store.getState().deviceId;
    const isMatch = (expected, received) =>
        expected.path === received.path && (expected.deviceId === received.deviceId || received.isUnprobed);

    for (const device of app.network.devices) {
        device.setInterceptor(({ method, path }) => {
            const { serialNumber, fault } = device.getState();
            if (method !== 'POST' || fault === 'unplug' || fault === 'refuse') return;
            receivedCommands.push({ deviceId: serialNumber, path, isUnprobed: unprobedDevices.has(device) });
        });
        app.prober.onResult(({ fields }) => {
            const { serialNumber, ip } = device.getState();
            if (fields.id === serialNumber && fields.ip === ip) unprobedDevices.delete(device);
        });
    }

    /** The received presses must be a subsequence of the user's: in order, none doubled, each at its own device. */
    function assertCommands() {
        let nextIndex = 0;
        for (const received of receivedCommands.filter(({ path }) => path.startsWith('/keypress/'))) {
            nextIndex =
                1 + expectedCommands.findIndex((expected, index) => index >= nextIndex && isMatch(expected, received));
            assert.ok(nextIndex > 0, `Command doubled, reordered or misdirected: ${JSON.stringify(received)}`);
        }
    }

    function assertHolds() {
        const unmatchedHolds = [...expectedHolds];
        const verifiedCommands = receivedCommands.filter(({ isUnprobed }) => !isUnprobed);
        for (const received of verifiedCommands.filter(({ path }) => path.startsWith('/keydown/'))) {
            const index = unmatchedHolds.findIndex((expected) => isMatch(expected, received));
            assert.ok(index !== -1, `keydown doubled or misdirected: ${JSON.stringify(received)}`);
            unmatchedHolds.splice(index, 1);
        }
        // The app cannot know which device accepted a keydown or keyup sent before the probe.
        const isUndetectable = (key) =>
            receivedCommands.some(({ path, isUnprobed }) => isUnprobed && path.endsWith(`/${key}`));
        const heldKeys = app.network.devices.flatMap((device) => device.getState().heldKeys);
        assert.ok(heldKeys.every(isUndetectable), `Key left held: ${heldKeys}`);
    }

    return {
        expectCommand: (path) => expectedCommands.push({ deviceId: getSelectedId(), path }),
        expectHold: (key) => expectedHolds.push({ deviceId: getSelectedId(), path: `/keydown/${key}` }),
        moveDevice(device, ip) {
            if (device.getState().ip !== ip) unprobedDevices.add(device);
            device.setState({ ip });
        },
        /** From here on the app must probe before it sends, so no earlier address change excuses a command. */
        requireVerification: () => unprobedDevices.clear(),
        assertCommands,
        assertHolds,
    };
}
