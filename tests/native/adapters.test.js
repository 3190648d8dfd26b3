import { addEventListener, configure, refresh } from '@react-native-community/netinfo';
import { File } from 'expo-file-system';
import { impactAsync, notificationAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { AppState, Dimensions, Networking } from 'react-native';
import { createFakeDevice } from '../../dev/fakeDevice/createFakeDevice.js';
import { renderIcon } from '../../dev/fakeDevice/icons.js';
import { TV_PROFILE } from '../../dev/fakeDevice/profiles.js';
import { fileStorage } from '../../platform/fileStorage.js';
import { haptics } from '../../platform/haptics.js';
import { sendHttpRequest } from '../../platform/http.js';
import { keepAwake } from '../../platform/keepAwake.js';
import { lifecycleMonitor } from '../../platform/lifecycleMonitor.js';
import { networkMonitor } from '../../platform/networkMonitor.js';
import { restrictOrientation } from '../../platform/orientation.js';
import { createDeviceApi } from '../../services/protocol/deviceApi.js';
import { connectNativeNetworking } from './support/fakeNetworking.js';

jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock.js'));
jest.mock('expo-haptics');
jest.mock('expo-keep-awake');
jest.mock('expo-screen-orientation');

describe('http', () => {
    const deviceApi = createDeviceApi(sendHttpRequest);
    const tv = createFakeDevice(TV_PROFILE);
    beforeAll(() => connectNativeNetworking(tv));

    test('sends a command with Connection: close', async () => {
        await deviceApi.sendCommand(tv.getState(), '/keypress/Lit_%2F');
        expect([tv.getState().text, Networking.sendRequest.mock.lastCall[3].connection]).toEqual(['/', 'close']);
    });

    test('downloads an icon byte for byte', async () => {
        const { bytes, extension } = await deviceApi.getIcon(tv.getState(), '1000', {});
        expect([extension, renderIcon(0).equals(bytes)]).toEqual(['png', true]);
    });

    test('aborts the native request once a response exceeds 2 MB', async () => {
        const response = { status: 200, body: ' '.repeat(2 ** 21 + 1), isEndless: true };
        tv.setInterceptor(({ path }) => path === '/query/apps' && { response });
        await expect(deviceApi.getApps(tv.getState())).rejects.toMatchObject({ code: 'responseTooLarge' });
        expect(Networking.abortRequest).toHaveBeenCalledTimes(1);
    });
});

test.each([
    [
        { type: 'wifi', details: { ipAddress: '10.0.0.2', subnet: '255.0.0.0' } },
        [{ isWifi: true, ipAddress: '10.0.0.2', subnetMask: '255.0.0.0' }],
    ],
    [{ type: 'ethernet', details: { ipAddress: '0.0.0.0' } }, [{ isWifi: true, ipAddress: null, subnetMask: null }]],
    [{ type: 'cellular', details: null }, [{ isWifi: false, ipAddress: null, subnetMask: null }]],
    [{ type: 'unknown' }, []],
])('networkMonitor maps %j, with the reachability check disabled first', (state, expectedReports) => {
    const reports = [];
    networkMonitor.subscribe((network) => reports.push(network));
    addEventListener.mock.lastCall[0](state);
    expect(reports).toEqual(expectedReports);
    expect(configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
    expect(configure.mock.invocationCallOrder[0]).toBeLessThan(addEventListener.mock.invocationCallOrder[0]);
});

test('networkMonitor reads the address again on foregrounding', () => {
    networkMonitor.subscribe(() => {});
    ['background', 'active'].forEach(AppState.addEventListener.mock.lastCall[1]);
    expect(refresh).toHaveBeenCalledTimes(1);
});

test('lifecycleMonitor ignores the inactive state', () => {
    const reports = [];
    lifecycleMonitor.subscribe(({ isForeground }) => reports.push(isForeground));
    ['inactive', 'active', 'inactive', 'background'].forEach(AppState.addEventListener.mock.lastCall[1]);
    expect(reports).toEqual([true, false]);
});

test('fileStorage writes, lists and deletes files', async () => {
    expect(await fileStorage.listFiles('icons/tv')).toEqual([]);
    const uri = await fileStorage.writeFile('icons/tv', '1.png', Uint8Array.of(1, 2));
    await fileStorage.writeFile('icons/tv', '2.png', Uint8Array.of(3));
    await fileStorage.deleteFile('icons/tv', '2.png');
    expect(await fileStorage.listFiles('icons/tv')).toEqual([{ name: '1.png', uri }]);
    expect([...(await new File(uri).bytes())]).toEqual([1, 2]);
    await fileStorage.deleteDirectory('icons');
    await fileStorage.deleteDirectory('icons');
    expect(new File(uri).exists).toBe(false);
});

test('haptics plays each style and tolerates a missing motor', async () => {
    impactAsync.mockRejectedValue(new Error('No vibrator'));
    await Promise.all(['light', 'medium', 'error'].map(haptics.playFeedback));
    expect([impactAsync.mock.calls.flat(), notificationAsync.mock.calls.flat()]).toEqual([
        ['light', 'medium'],
        ['error'],
    ]);
});

test('keepAwake acquires and releases one tag', async () => {
    await keepAwake.setEnabled(true);
    await keepAwake.setEnabled(false);
    expect([activateKeepAwakeAsync.mock.calls, deactivateKeepAwake.mock.calls]).toEqual([[['remote']], [['remote']]]);
});

test('only phones are locked to portrait', () => {
    for (const size of [
        { width: 1133, height: 744 },
        { width: 390, height: 844 },
    ]) {
        jest.spyOn(Dimensions, 'get').mockReturnValueOnce(size);
        restrictOrientation();
    }
    expect(lockAsync.mock.calls).toEqual([[OrientationLock.PORTRAIT_UP]]);
});
