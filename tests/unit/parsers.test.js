import * as fc from 'fast-check';
import { createFakeDevice } from '../../dev/fakeDevice/createFakeDevice.js';
import * as documents from '../../dev/fakeDevice/documents.js';
import { TV_PROFILE } from '../../dev/fakeDevice/profiles.js';
import { parseActiveApp, parseApps, parseTvChannels } from '../../services/protocol/contentParsers.js';
import { parseDeviceDescription, parseDeviceInfo } from '../../services/protocol/deviceParsers.js';
import { parseSsdpResponse } from '../../services/protocol/ssdp.js';
import { AppError } from '../../utils/errors.js';
import { isPrivateIpv4, parseAddressInput } from '../../utils/ipv4.js';

const state = createFakeDevice({ ...TV_PROFILE, activeAppId: '1000' }).getState();

test.each([
    ['<user-device-name/><default-device-name>A&#160;&amp; B</default-device-name>', { friendlyName: 'A & B' }],
    ['<model-name>0100</model-name>', { friendlyName: '0100', model: '0100', powerMode: 'unknown', isTv: false }],
    ['<tuner-type>ATSC</tuner-type>', { isTv: true, supportsPowerOn: true }],
    ['<is-tv>true</is-tv><supports-power-on>false</supports-power-on>', { supportsPowerOn: false }],
    ['<power-mode>DisplayOff</power-mode>', { powerMode: 'standby', supportsVolume: true }],
    ['<supports-audio-volume-control>false</supports-audio-volume-control>', { supportsVolume: false }],
    ['<wifi-mac>none</wifi-mac>', { macAddresses: [], friendlyName: 'Streaming device' }],
])('device-info with %s', (content, expectedFields) => {
    const { fields } = parseDeviceInfo(`<device-info><serial-number>007</serial-number>${content}</device-info>`);
    expect(fields).toMatchObject({ id: '007', ...expectedFields });
});

test('device-info without a serial number is rejected', () => {
    expect(() => parseDeviceInfo('<device-info/>')).toThrow('no serial number');
});

test('apps without a usable id and repeated ids are omitted, and entities are decoded once', () => {
    const xml =
        '<apps><app>Home</app><app id="..">Up</app><app id="1">&amp;lt;b&gt;</app><app id="1">Copy</app></apps>';
    expect(parseApps(xml)).toEqual([{ appId: '1', name: '&lt;b>', type: '', version: '' }]);
});

test('channel numbers stay strings, hidden channels are omitted, and 5,001 are refused', () => {
    expect(parseTvChannels(documents.renderChannels(state)).map(({ number }) => number)).toEqual([
        '2.1',
        '4.1',
        '7.1',
        '7.10',
        '11.1',
    ]);
    expect(() => parseTvChannels(`<tv-channels>${'<channel/>'.repeat(5001)}</tv-channels>`)).toThrow('exceeds 5000');
});

const isText = (value) => typeof value === 'string' && value !== '' && value.isWellFormed();
const XML_CASES = [
    [
        'device-info',
        documents.renderDeviceInfo(state),
        parseDeviceInfo,
        ({ fields }) => isText(fields.id) && isText(fields.friendlyName),
    ],
    [
        'description',
        documents.renderDescription(state),
        parseDeviceDescription,
        ({ id, friendlyName }) => isText(id) && isText(friendlyName),
    ],
    [
        'apps',
        documents.renderApps(state),
        parseApps,
        (apps) => apps.every(({ appId, name }) => isText(appId) && isText(name)),
    ],
    ['active-app', documents.renderActiveApp(state), parseActiveApp, ({ name }) => typeof name === 'string'],
    [
        'tv-channels',
        documents.renderChannels(state),
        parseTvChannels,
        (channels) => channels.every(({ number }) => isText(number)),
    ],
];

test.each(XML_CASES)('every truncation of %s is rejected', (_, sample, parseInput) => {
    for (let length = 0; length < sample.trimEnd().length; length++) {
        expect(() => parseInput(sample.slice(0, length))).toThrow(AppError);
    }
});

test.each([
    ...XML_CASES,
    [
        'SSDP',
        documents.renderSsdpResponse(state),
        (text) => parseSsdpResponse(text, state.ip),
        (response) => response === null || response.ip === state.ip,
    ],
    ['IPv4', 'http://192.168.1.20:8060/', parseAddressInput, ({ ip }) => isPrivateIpv4(ip)],
])('mutated %s gives a valid value or an AppError', (_, sample, parseInput, isValid) => {
    const fragments = [
        '<',
        '>',
        '&',
        '"',
        '\r\n',
        '.',
        ':',
        '<a>',
        '<a/>',
        '<__proto__/>',
        '<toString/>',
        '<![CDATA[',
        '&#xD800;',
        '&#99999999;',
        '\ud800',
        '\0',
    ];
    const insertion = fc.oneof(fc.constantFrom(...fragments), fc.string({ unit: 'binary', maxLength: 3 }));
    const mutations = fc.array(fc.tuple(fc.nat(sample.length), fc.nat(8), insertion), { minLength: 1, maxLength: 4 });
    const property = fc.property(mutations, (edits) => {
        const input = edits.reduce(
            (text, [index, count, inserted]) => text.slice(0, index) + inserted + text.slice(index + count),
            sample,
        );
        try {
            return isValid(parseInput(input));
        } catch (error) {
            return error instanceof AppError;
        }
    });
    fc.assert(property, { seed: 20270107, numRuns: 1500 });
});
