import AsyncStorage from '@react-native-async-storage/async-storage';
import { addEventListener } from '@react-native-community/netinfo';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import 'expo-router/testing-library';
import { AccessibilityInfo, AppRegistry, AppState, Linking, Platform } from 'react-native';
import { createFakeDevice } from '../../dev/fakeDevice/createFakeDevice.js';
import { TV_PROFILE } from '../../dev/fakeDevice/profiles.js';
import { connectNativeNetworking } from './support/fakeNetworking.js';

jest.mock('@react-native-async-storage/async-storage', () =>
    require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock.js'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));
// It connects to Metro, which is not running.
jest.mock('@expo/metro-runtime', () => ({}));

const WAIT_OPTIONS = { timeout: 20000 };
const findControl = (name, role = 'button') => screen.findByRole(role, { name }, WAIT_OPTIONS);

function activateWithScreenReader(element) {
    if (Platform.OS === 'ios') fireEvent(element, 'accessibilityTap');
    else fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });
}

// react-native-udp has no native module under Jest, so the device is found by the sweep.
test('index.js renders every screen and controls a device through the native adapters', async () => {
    const tv = createFakeDevice({ ...TV_PROFILE, apps: [] });
    connectNativeNetworking(tv);
    addEventListener.mockImplementation((listener) =>
        listener({ type: 'wifi', details: { ipAddress: '192.168.1.19', subnet: '255.255.255.248' } }),
    );
    const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
    // expo-router's test helper installs an incomplete Reanimated mock.
    jest.dontMock('react-native-reanimated');
    require('../../index.js');
    const RootComponent = registerComponent.mock.calls.findLast(([name]) => name === 'main')[1]();
    render(<RootComponent />);

    fireEvent.press(await findControl(/^Living Room TV, 55S450/));
    activateWithScreenReader(await findControl('Right'));
    await waitFor(() => expect(tv.getCommandLog()).toEqual(['/keypress/Right']), WAIT_OPTIONS);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Connected');
    expect(await AsyncStorage.getAllKeys()).toEqual(['sofazap:device:X00TV0000001', 'sofazap:settings']);

    fireEvent.press(await findControl('Input'));
    fireEvent.press(await findControl('HDMI2'));
    fireEvent.press(await findControl('Keyboard'));
    fireEvent.changeText(await screen.findByLabelText('Text to send'), 'é');
    await waitFor(() => expect(tv.getState()).toMatchObject({ activeAppId: 'tvinput.hdmi2', text: 'é' }), WAIT_OPTIONS);
    fireEvent.press(await findControl('Close'));
    fireEvent.press(await findControl('Apps', 'tab'));
    expect(await screen.findByText('No apps reported by the device.', {}, WAIT_OPTIONS)).toBeOnTheScreen();
    fireEvent.press(await findControl('Search', 'tab'));
    expect(await findControl('Search on device')).toBeOnTheScreen();
    fireEvent.press(await findControl('Settings', 'tab'));
    fireEvent.press(await findControl('Help'));
    await findControl('Test connection');
    screen.queryAllByRole('button', { name: 'Open phone settings' }).forEach((button) => fireEvent.press(button));
    expect(Linking.openSettings).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);

    // Backgrounding stops the app's timers.
    await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background')));
}, 240000);
