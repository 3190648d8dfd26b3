import { DeviceEventEmitter, NativeModules } from 'react-native';
import { createUdpSocket } from '../../platform/udp.js';

// The library's JavaScript runs unmodified; only its native module is replaced.
const nativeModule = {
    createSocket: jest.fn(),
    bind: jest.fn(),
    send: jest.fn(),
    setBroadcast: jest.fn(),
    close: jest.fn(),
};
NativeModules.UdpSockets = nativeModule;

beforeEach(() => {
    jest.useFakeTimers();
    jest.spyOn(console, 'log').mockImplementation();
    Object.values(nativeModule).forEach((method) => method.mockReset());
    nativeModule.bind.mockImplementation((_id, _port, address, _options, callback) =>
        callback(null, { address, port: 5000 }),
    );
});

test('binds an ephemeral port, enables broadcast, sends, receives and closes', async () => {
    nativeModule.send.mockImplementation((...parameters) => parameters.at(-1)());
    const onMessage = jest.fn();
    const socket = await createUdpSocket({ onMessage });
    const [socketId] = nativeModule.createSocket.mock.lastCall;
    await socket.send(Uint8Array.of(255, 1), 9, '192.168.1.255');
    DeviceEventEmitter.emit(`udp-${socketId}-data`, { data: btoa('HTTP/1.1 200 OK'), address: '192.168.1.20' });
    socket.close();
    expect(nativeModule.bind).toHaveBeenCalledWith(socketId, 0, '0.0.0.0', {}, expect.any(Function));
    expect(nativeModule.setBroadcast).toHaveBeenCalledWith(socketId, true, expect.any(Function));
    expect(nativeModule.send).toHaveBeenCalledWith(socketId, '/wE=', 9, '192.168.1.255', expect.any(Function));
    expect(onMessage).toHaveBeenCalledWith('HTTP/1.1 200 OK', '192.168.1.20');
    expect([nativeModule.close.mock.calls.length, jest.getTimerCount()]).toEqual([1, 0]);
});

test('a failed bind rejects and closes the socket', async () => {
    nativeModule.bind.mockImplementation((...parameters) => parameters.at(-1)('EACCES'));
    await expect(createUdpSocket({})).rejects.toThrow('EACCES');
    expect(nativeModule.close).toHaveBeenCalledTimes(1);
});

test('a refused broadcast does not throw, and a dropped send callback times out', async () => {
    nativeModule.setBroadcast.mockImplementation((...parameters) => parameters.at(-1)('EPERM'));
    const result = (await createUdpSocket({})).send('M-SEARCH', 1900, '239.255.255.250');
    jest.advanceTimersByTime(1000);
    await expect(result).rejects.toThrow('UDP send exceeded 1000 ms');
});
