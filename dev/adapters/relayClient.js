import { AxiosError } from 'axios';
import { createStore } from 'zustand/vanilla';
import { createEmitter } from '../../utils/emitter.js';

const RECONNECT_DELAY_MS = 1000;

/** The page's end of the relay WebSocket. `store.snapshot` is the server's latest network state. */
export function createRelayClient() {
    const store = createStore(() => ({ snapshot: null }));
    const datagrams = createEmitter();
    const pendingCalls = new Map();
    let lastCallId = 0;
    let webSocket;

    function settleCall({ callId, value, error }) {
        const call = pendingCalls.get(callId);
        pendingCalls.delete(callId);
        if (error) call.reject(new AxiosError(error.message, error.code));
        else call.resolve(value);
    }

    function openWebSocket() {
        webSocket = new WebSocket(`ws://${window.location.host}/relay`);
        webSocket.onopen = () => pendingCalls.forEach(({ message }) => webSocket.send(message));
        webSocket.onmessage = ({ data }) => {
            const message = JSON.parse(data);
            if (message.snapshot) store.setState(message);
            else if (message.datagram) datagrams.emit(message.datagram);
            else settleCall(message);
        };
        webSocket.onclose = () => {
            const error = { message: 'The relay connection closed', code: AxiosError.ERR_NETWORK };
            pendingCalls.forEach((_, callId) => settleCall({ callId, error }));
            setTimeout(openWebSocket, RECONNECT_DELAY_MS);
        };
    }

    /** Returns the call's id, which also names the request or socket that it creates, and its result promise. */
    function callRelay(operation, parameters) {
        const callId = ++lastCallId;
        const message = JSON.stringify({ callId, operation, parameters });
        const result = new Promise((resolve, reject) => {
            if (webSocket.readyState > WebSocket.OPEN) {
                throw new AxiosError('The relay is not connected', AxiosError.ERR_NETWORK);
            }
            pendingCalls.set(callId, { message, resolve, reject });
            if (webSocket.readyState === WebSocket.OPEN) webSocket.send(message);
        });
        return { callId, result };
    }

    openWebSocket();

    return {
        store,
        callRelay,
        onDatagram: datagrams.subscribe,
        // A failure means that the WebSocket closed, which closes every resource on the server.
        closeResource: (resourceId) => Promise.allSettled([callRelay('closeResource', { resourceId }).result]),
    };
}
