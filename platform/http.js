import { getAdapter } from 'axios';

/** An axios adapter. Connections are not reused: OkHttp resends a POST that fails on a reused one, doubling the key. */
export function sendHttpRequest(config) {
    config.headers.set('Connection', 'close');
    return getAdapter('xhr')(config);
}
