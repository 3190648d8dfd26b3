import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseActiveApp, parseApps, parseTvChannels } from '../../services/protocol/contentParsers.js';
import { createDeviceApi } from '../../services/protocol/deviceApi.js';
import { parseDeviceDescription, parseDeviceInfo } from '../../services/protocol/deviceParsers.js';
import { parseSsdpResponse } from '../../services/protocol/ssdp.js';
import { captureAppError } from '../../utils/errors.js';

const directory = process.env.DEVICE_RESPONSES_DIRECTORY;
if (!directory) throw new Error('DEVICE_RESPONSES_DIRECTORY must name a directory of recorded device responses');

const listFiles = (namePattern) =>
    readdirSync(directory, { recursive: true }).filter((file) => namePattern.test(path.basename(file)));
const readFile = (file) => readFileSync(path.join(directory, file), 'utf8');

// Expected values are extracted with regular expressions, independently of the XML parser.
const decodeText = (text = '') =>
    text.replaceAll('&quot;', '"').replaceAll('&apos;', "'").replaceAll('&amp;', '&').replaceAll('\u00a0', ' ').trim();
const extractElement = (xml, name) => decodeText(new RegExp(`<${name}>([^<]*)`).exec(xml)?.[1]);
const extractAttribute = (tag, name) => new RegExp(` ${name}="([^"]*)"`).exec(tag)?.[1] ?? '';

function extractApps(xml) {
    return [...xml.matchAll(/(<app(?: [^>]*)?>)([^<]*)/g)].map(([, tag, name]) => ({
        appId: extractAttribute(tag, 'id'),
        name: decodeText(name),
        type: extractAttribute(tag, 'type'),
        version: extractAttribute(tag, 'version'),
    }));
}

test.each(listFiles(/^device-info.*xml$/))('%s', (file) => {
    const getValue = (name) => extractElement(readFile(file), name);
    expect(parseDeviceInfo(readFile(file))).toEqual({
        isDenied: getValue('ecp-setting-mode') === 'limited',
        fields: {
            id: getValue('serial-number'),
            friendlyName: getValue('user-device-name') || getValue('friendly-device-name') || getValue('model-name'),
            model: getValue('model-name'),
            isTv: getValue('tuner-type') === 'ATSC',
            supportsPowerOn: getValue('is-tv') === 'true',
            powerMode: /standby|power-off/.test(file) ? 'standby' : 'on',
            softwareVersion: getValue('software-version'),
            macAddresses: [getValue('wifi-mac'), getValue('ethernet-mac')].filter(Boolean),
            supportsFindRemote: false,
            supportsVolume: !file.includes('stick-4k'),
        },
    });
});

test.each(listFiles(/^device-description/))('%s', (file) => {
    const [id, friendlyName, model] = ['serialNumber', 'friendlyName', 'modelName'].map((name) =>
        extractElement(readFile(file), name),
    );
    expect(parseDeviceDescription(readFile(file))).toEqual({ id, friendlyName, model });
});

test.each(listFiles(/^apps.*xml$/))('%s', (file) => {
    expect(parseApps(readFile(file))).toEqual(extractApps(readFile(file)));
    expect(parseApps(readFile(file))).not.toEqual([]);
});

test.each(listFiles(/^active-app/))('%s', (file) => {
    const [{ appId, name, type }] = extractApps(readFile(file));
    expect(parseActiveApp(readFile(file))).toEqual({ appId: appId && type !== 'home' ? appId : null, name });
});

test.each(listFiles(/^tv-channels/))('%s', (file) => {
    const elements = readFile(file).split('<channel>').slice(1);
    const expectedChannels = elements.map((xml) => ({
        number: extractElement(xml, 'number'),
        name: extractElement(xml, 'name'),
    }));
    expect(parseTvChannels(readFile(file))).toEqual(expectedChannels);
});

test.each(listFiles(/^ssdp-response/))('%s', (file) => {
    const id = extractElement(readFile(`${path.dirname(file)}/device-description.xml`), 'serialNumber');
    expect(parseSsdpResponse(readFile(file), '192.168.1.50')).toEqual({ id, ip: '192.168.1.50', port: 8060 });
});

const EXPECTED_RESULTS = {
    200: 'success',
    202: 'success',
    400: 'rejected',
    401: 'denied',
    403: 'denied',
    404: 'notFound',
};
const QUERY_METHODS = {
    '/': 'getDeviceDescription',
    '/query/device-info': 'getDeviceInfo',
    '/query/active-app': 'getActiveApp',
    '/query/apps': 'getApps',
    '/query/tv-channels': 'getTvChannels',
};

describe.each(listFiles(/^http-exchanges/))('%s', (file) => {
    test.each(JSON.parse(readFile(file)))('$method $path with status $status', async (exchange) => {
        const data = exchange.body_file ? readFile(`${path.dirname(file)}/${exchange.body_file}`) : '';
        const deviceApi = createDeviceApi(async () => ({ status: exchange.status, headers: exchange.headers, data }));
        // sendCommand applies the status mapping alone, which covers the paths that have no parser.
        const sendQuery = deviceApi[QUERY_METHODS[exchange.path]];
        const { error } = await captureAppError(sendQuery ? sendQuery({}) : deviceApi.sendCommand({}, exchange.path));
        expect(error?.code ?? 'success').toBe(EXPECTED_RESULTS[exchange.status]);
    });
});
