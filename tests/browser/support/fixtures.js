import { test as baseTest, expect } from '@playwright/test';
import { DEFAULT_PROFILES } from '../../../dev/fakeDevice/profiles.js';
import { startSimulatedNetwork } from '../../../dev/network/simulatedNetwork.js';
import { createExportedSite } from '../../../dev/server/exportedSite.js';
import { startPreviewServer } from '../../../dev/server/previewServer.js';
import { createAppDriver } from './appDriver.js';

/** Each test has its own fake devices and preview server, and fails on an uncaught error in the page. */
export const test = baseTest.extend({
    profiles: [DEFAULT_PROFILES, { option: true }],
    network: async ({ profiles }, provideFixture) => {
        const network = await startSimulatedNetwork(profiles);
        await provideFixture(network);
        await network.close();
    },
    tv: ({ network }, provideFixture) => provideFixture(network.devices[0]),
    stick: ({ network }, provideFixture) => provideFixture(network.devices[1]),
    limitedTv: ({ network }, provideFixture) => provideFixture(network.devices[2]),
    app: async ({ page, network }, provideFixture) => {
        const server = await startPreviewServer({ network, site: createExportedSite(), port: 0 });
        const pageErrors = [];
        page.on('pageerror', (error) => pageErrors.push(error.stack));
        await provideFixture(await createAppDriver(page, server.url));
        await server.close();
        expect(pageErrors).toEqual([]);
    },
});

export function expectCommands(device, expectedPaths) {
    return expect.poll(device.getCommandLog).toEqual(expectedPaths);
}

export function expectDeviceState(device, expectedState) {
    return expect.poll(device.getState).toMatchObject(expectedState);
}

export { expect };
