import * as fc from 'fast-check';

export const ADDRESSES = ['192.168.1.2', '192.168.1.3', '192.168.1.4', '192.168.1.5'];
const deviceIndex = fc.nat(1);
const defineAction = (weight, type, fields = {}) => ({
    weight,
    arbitrary: fc.record({ type: fc.constant(type), ...fields }),
});

const action = fc.oneof(
    defineAction(6, 'pressKey', {
        key: fc.constantFrom('Home', 'Back', 'Info', 'Up', 'Play'),
        count: fc.constantFrom(1, 1, 2, 4, 25),
    }),
    defineAction(4, 'beginHold', { key: fc.constantFrom('Right', 'Fwd') }),
    defineAction(3, 'endHold', { key: fc.constantFrom('Right', 'Fwd') }),
    defineAction(4, 'typeText', { count: fc.integer({ min: 1, max: 6 }) }),
    defineAction(3, 'selectDevice', { deviceIndex }),
    defineAction(4, 'setFault', {
        deviceIndex,
        fault: fc.constantFrom('none', 'none', 'unplug', 'refuse', 'drop', 'delay'),
    }),
    defineAction(1, 'setLatency', { deviceIndex, latencyMs: fc.constantFrom(0, 20, 300) }),
    defineAction(2, 'changeAddress', { deviceIndex, ip: fc.constantFrom(...ADDRESSES) }),
    defineAction(1, 'forgetDevice', { deviceIndex }),
    defineAction(2, 'enterBackground', { durationMs: fc.constantFrom(0, 100, 10000), hasSwap: fc.boolean() }),
    defineAction(1, 'interruptWifi', { durationMs: fc.constantFrom(0, 4000) }),
    defineAction(1, 'startScan'),
);

export const scenario = fc.record({
    isMulticastBlocked: fc.boolean(),
    steps: fc.array(fc.tuple(action, fc.constantFrom(0, 0, 10, 100, 400, 400, 2000, 16000)), {
        maxLength: 24,
        size: 'max',
    }),
});
