const APP_NAMES = [
    'Cinema',
    'Sports',
    'News 24',
    'Kids',
    'Music',
    'Nature',
    'Télé 5',
    'Food & Travel',
    'Classics',
    'Weather',
];

export function createApps(names) {
    return names.map((name, index) => ({ id: String(1000 + index), name, type: 'appl', version: '1.0.0' }));
}

const TV_INPUT_APPS = [
    ['tvinput.dtv', 'Live\u00a0TV'],
    ['tvinput.hdmi1', 'HDMI\u00a01'],
    ['tvinput.hdmi2', 'Game console'],
    ['tvinput.hdmi3', 'Soundbar'],
    ['tvinput.hdmi4', 'HDMI\u00a04'],
    ['tvinput.cvbs', 'AV'],
].map(([id, name]) => ({ id, name, type: 'tvin', version: '1.0.0' }));

export const TV_PROFILE = {
    serialNumber: 'X00TV0000001',
    name: 'Living Room TV',
    model: '55S450',
    ip: '192.168.1.20',
    macAddress: '02:00:00:00:01:01',
    isTv: true,
    apps: [...createApps(APP_NAMES), ...TV_INPUT_APPS],
    channels: [
        { number: '2.1', name: 'Metro One' },
        { number: '4.1', name: 'Valley News' },
        { number: '7.1', name: 'Harbor HD' },
        { number: '7.10', name: 'Harbor Classics' },
        { number: '9.2', name: 'Shopping', isHidden: true },
        { number: '11.1', name: 'Public Arts' },
    ],
};

export const STICK_PROFILE = {
    serialNumber: 'X00ST0000002',
    name: 'Office Stick',
    model: 'Stick 4K',
    ip: '192.168.1.44',
    macAddress: '02:00:00:00:01:02',
    isTv: false,
    supportsFindRemote: true,
    apps: createApps(APP_NAMES.slice(0, 6)),
};

export const LIMITED_TV_PROFILE = {
    ...TV_PROFILE,
    serialNumber: 'X00TV0000003',
    name: 'Bedroom TV',
    model: '32S357',
    ip: '192.168.1.31',
    macAddress: '02:00:00:00:01:03',
    accessMode: 'limited',
};

export const DEFAULT_PROFILES = [TV_PROFILE, STICK_PROFILE, LIMITED_TV_PROFILE];
