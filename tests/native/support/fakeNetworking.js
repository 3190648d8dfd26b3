import { DeviceEventEmitter, Networking } from 'react-native';

/** Routes native HTTP requests to `device` only. A response with `isEndless` never completes. */
export function connectNativeNetworking(device) {
    let lastRequestId = 0;
    Networking.sendRequest.mockImplementation(async (method, _trackingName, url, ...parameters) => {
        const requestId = ++lastRequestId;
        const emitEvent = (eventName, ...values) => DeviceEventEmitter.emit(eventName, [requestId, ...values]);
        const { hostname, pathname } = new URL(url);
        parameters.find((parameter) => typeof parameter === 'function')(requestId);
        const response = await (hostname === device.getState().ip && device.handleRequest({ method, path: pathname }));
        if (!response) return emitEvent('didCompleteNetworkResponse', 'Connection refused');
        emitEvent('didReceiveNetworkResponse', response.status, { 'Content-Type': response.contentType }, url);
        if (typeof response.body === 'string') {
            emitEvent('didReceiveNetworkIncrementalData', response.body, response.body.length, -1);
        } else emitEvent('didReceiveNetworkData', response.body.toString('base64'));
        if (!response.isEndless) emitEvent('didCompleteNetworkResponse');
    });
}
