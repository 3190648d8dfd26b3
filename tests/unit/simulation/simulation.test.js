import * as fc from 'fast-check';
import { captureAppError } from '../../../utils/errors.js';
import { scenario } from './actions.js';
import { runScenario } from './runScenario.js';

const PARAMETERS = { seed: 20270107, numRuns: 1000 };
const TIMEOUT_MS = 300000;

test(
    '1,000 random scenarios keep every invariant',
    async () => {
        await fc.assert(fc.asyncProperty(scenario, runScenario), PARAMETERS);
    },
    TIMEOUT_MS,
);

/** Returns a `tamperApp` that replaces the queue's `sendCommand` with `sendDefectively(sendCommand, address, path)`. */
const replaceSend = (sendDefectively) => (app) => {
    const { sendCommand } = app.deviceApi;
    app.deviceApi.sendCommand = (address, path) => sendDefectively(() => sendCommand(address, path), path);
};

test.each([
    [
        'does not wait for responses',
        replaceSend(async (sendCommand) => void captureAppError(sendCommand())),
        /in flight/,
    ],
    ['retries a failed key', replaceSend((sendCommand) => sendCommand().catch(sendCommand)), /doubled|background/],
    ['loses keyup', replaceSend(async (sendCommand, path) => path.startsWith('/keyup/') || sendCommand()), /left held/],
    [
        'sends to one device only',
        (app) => (app.prober.getVerifiedAddress = () => app.tv.getState()),
        /misdirected|lost/,
    ],
])('the simulation fails for a queue that %s', async (_, tamperApp, expectedMessage) => {
    const property = fc.asyncProperty(scenario, (value) => runScenario(value, tamperApp));
    const { errorInstance } = await fc.check(property, { ...PARAMETERS, endOnFailure: true });
    expect(errorInstance.message).toMatch(expectedMessage);
});
