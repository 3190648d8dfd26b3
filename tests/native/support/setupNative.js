// The app runs on React Native's own XMLHttpRequest; only the native networking module below it is replaced.
jest.mock('react-native/Libraries/Network/RCTNetworking', () => {
    const { DeviceEventEmitter } = require('react-native');
    const addListener = (eventName, listener) => DeviceEventEmitter.addListener(eventName, listener);
    return { __esModule: true, default: { addListener, sendRequest: jest.fn(), abortRequest: jest.fn() } };
});

global.XMLHttpRequest = require('react-native/Libraries/Network/XMLHttpRequest').default;
