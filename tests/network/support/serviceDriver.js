import { waitForState } from '../../../utils/stores.js';

export async function scanForDevice({ scanner }, { serialNumber }) {
    const findDevice = () => scanner.store.getState().foundDevices.find(({ id }) => id === serialNumber);
    scanner.startScan();
    await waitForState(scanner.store, findDevice);
    return findDevice();
}

export async function scanAndConnect(app, profile) {
    app.connection.connectDevice(await scanForDevice(app, profile));
    await waitForState(app.connection.store, ({ status }) => status === 'connected');
    return app;
}
