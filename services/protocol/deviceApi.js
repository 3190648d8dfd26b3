import { Axios } from 'axios';
import { MAX_RESPONSE_BYTES } from '../../constants/limits.js';
import { COMMAND_TIMEOUT_MS, DOWNLOAD_TIMEOUT_MS, PROBE_TIMEOUT_MS } from '../../constants/timeouts.js';
import { DeniedError, ResponseError, UnreachableError } from '../../utils/errors.js';
import { createDeadline } from '../../utils/timers.js';
import { parseActiveApp, parseApps, parseTvChannels } from './contentParsers.js';
import { parseDeviceDescription, parseDeviceInfo } from './deviceParsers.js';

// Anchored before the first tag, so that an app or device with this name is not taken for a refusal.
const LIMITED_MODE_PATTERN = /^[^<]*not allowed in Limited mode/i;

/** The device's HTTP interface. Each call takes `{ ip, port }` and rejects only with an AppError. */
export function createDeviceApi(httpAdapter) {
    const client = new Axios({ adapter: httpAdapter, maxContentLength: MAX_RESPONSE_BYTES });

    async function sendRequest({ ip, port }, path, options) {
        const { method = 'get', responseType = 'text', timeoutMs = PROBE_TIMEOUT_MS, signal } = options;
        // axios's own timeout is an idle timeout on iOS, and its XHR adapter ignores maxContentLength.
        const deadline = createDeadline(timeoutMs, signal);
        let isOversized = false;
        function checkDownloadSize({ loaded, total = 0 }) {
            isOversized ||= Math.max(loaded, total) > MAX_RESPONSE_BYTES;
            if (isOversized) deadline.abort();
        }
        let response;
        try {
            response = await client.request({
                url: `http://${ip}:${port}${path}`,
                method,
                responseType,
                signal: deadline.signal,
                onDownloadProgress: checkDownloadSize,
            });
        } catch (error) {
            // The axios error is not kept as a cause: it holds the URL.
            if (isOversized || /maxContentLength/.test(error.message)) throw createSizeError();
            const isTimeout = deadline.signal.aborted;
            const reason = isTimeout ? `aborted or timed out after ${timeoutMs} ms` : error.code;
            throw new UnreachableError(`No response: ${reason}`, { isTimeout });
        } finally {
            deadline.clear();
        }
        checkResponse(response);
        return response;
    }

    function defineQuery(path, parseBody, defaultOptions) {
        return async (address, options) =>
            parseBody((await sendRequest(address, path, { ...defaultOptions, ...options })).data);
    }

    async function getIcon(address, appId, { signal }) {
        const { data, headers } = await sendRequest(address, `/query/icon/${encodeURIComponent(appId)}`, {
            responseType: 'arraybuffer',
            timeoutMs: DOWNLOAD_TIMEOUT_MS,
            signal,
        });
        const extension = /^image\/(png|jpe?g|gif|webp)\b/i.exec(headers.get('content-type'))?.[1];
        if (!extension || !data?.byteLength) throw new ResponseError('invalidResponse', 'The icon is not an image');
        return { bytes: new Uint8Array(data), extension };
    }

    /** Sends a key, launch, tune or search command; `path` comes from commandPaths.js. */
    async function sendCommand(address, path) {
        await sendRequest(address, path, { method: 'post', timeoutMs: COMMAND_TIMEOUT_MS });
    }

    return {
        getDeviceInfo: defineQuery('/query/device-info', parseDeviceInfo),
        getDeviceDescription: defineQuery('/', parseDeviceDescription),
        getActiveApp: defineQuery('/query/active-app', parseActiveApp),
        getApps: defineQuery('/query/apps', parseApps, { timeoutMs: DOWNLOAD_TIMEOUT_MS }),
        getTvChannels: defineQuery('/query/tv-channels', parseTvChannels, { timeoutMs: DOWNLOAD_TIMEOUT_MS }),
        getIcon,
        sendCommand,
    };
}

function checkResponse({ status, data }) {
    const isText = typeof data === 'string';
    if ((isText ? data.length : data?.byteLength) > MAX_RESPONSE_BYTES) throw createSizeError();
    if (status === 401 || status === 403 || (isText && LIMITED_MODE_PATTERN.test(data))) {
        throw new DeniedError(`Access denied with HTTP status ${status}`);
    }
    if (status < 200 || status > 299) {
        throw new ResponseError({ 404: 'notFound', 503: 'busy' }[status] ?? 'rejected', `HTTP status ${status}`);
    }
}

function createSizeError() {
    return new ResponseError('responseTooLarge', `The response body exceeds ${MAX_RESPONSE_BYTES} bytes`);
}
