/** The HTTP, UDP and network adapters that go through the dev server. */
export function createRelayAdapters(relay) {
    async function sendHttpRequest({ method, url, responseType, signal }) {
        const { callId, result } = relay.callRelay('sendRequest', { method, url });
        const abortRequest = () => relay.closeResource(callId);
        signal.addEventListener('abort', abortRequest);
        const { status, contentType, body } = await result.finally(() =>
            signal.removeEventListener('abort', abortRequest),
        );
        const binaryText = atob(body);
        const bytes = new Uint8Array(binaryText.length).map((_, index) => binaryText.charCodeAt(index));
        const data = responseType === 'text' ? new TextDecoder().decode(bytes) : bytes.buffer;
        return { status, headers: { 'content-type': contentType }, data };
    }

    async function createUdpSocket({ onMessage }) {
        const { callId: socketId, result } = relay.callRelay('openSocket');
        await result;
        const unsubscribe = relay.onDatagram((datagram) => {
            if (datagram.socketId === socketId) onMessage(datagram.text, datagram.senderIp);
        });
        return {
            send(message, port, ip) {
                const bytes = Array.from(typeof message === 'string' ? new TextEncoder().encode(message) : message);
                return relay.callRelay('sendDatagram', { socketId, bytes, port, ip }).result;
            },
            close() {
                unsubscribe();
                relay.closeResource(socketId);
            },
        };
    }

    return {
        httpAdapter: sendHttpRequest,
        createUdpSocket,
        networkMonitor: { subscribe: (listener) => relay.store.subscribe(({ snapshot }) => listener(snapshot.phone)) },
    };
}
