import { MAX_DEVICE_NAME_LENGTH, MAX_QUERY_LENGTH, MAX_TEXT_LENGTH } from './limits.js';

export const UNNAMED_DEVICE = 'Streaming device';

export const ERROR_MESSAGES = {
    unreachable: 'The device didn’t answer. Check that it’s on and uses the same Wi-Fi.',
    notSent: 'Couldn’t send. The device isn’t answering.',
    notAllowed: 'Couldn’t send. The device doesn’t allow it yet.',
    denied: 'Enable control by mobile apps in the device settings.',
    notFound: 'That isn’t available on this device.',
    busy: 'The device is still starting up. Try again in a moment.',
    rejected: 'The device couldn’t do that. Try again.',
    overflow: 'The device is slow to answer, so some presses were skipped.',
    invalidResponse: 'The device’s answer couldn’t be read. Try restarting it.',
    responseTooLarge: 'The device’s answer was too large to read.',
    fullyOff: 'Device may be fully off; use its physical power.',
    stillInStandby: 'The TV answered but is still off. Press Power again.',
    noDevice: 'Choose a device first.',
    noDevices: 'No devices found. Make sure your phone and TV use the same Wi-Fi',
    noWifi: 'Connect to Wi-Fi',
    noAddress: 'Your phone has no address on this Wi-Fi. Leave the network and join it again.',
    publicNetwork: 'This Wi-Fi isn’t a private home network, so it can’t be searched. Join your TV’s Wi-Fi.',
    otherNetwork: 'The device was last seen on a different network than your phone is on.',
    notDevice: 'Something answered at that address, but it isn’t a TV or player that Sofazap can control.',
    addressFormat: 'Enter a valid IP address: four numbers with dots between them, like 192.168.1.20.',
    addressOctet: 'That isn’t a valid IP address. Each number must be between 0 and 255.',
    addressPort: 'The number after the colon isn’t a valid port. You can leave it out.',
    addressNotPrivate: 'That isn’t a private home address. It should start with 192.168, 10, or 172.16 to 172.31.',
    nameEmpty: 'Enter a name.',
    nameTooLong: `Use a name of at most ${MAX_DEVICE_NAME_LENGTH} characters.`,
    queryEmpty: 'Type what you’re looking for first.',
    queryTooLong: `A search can have at most ${MAX_QUERY_LENGTH} characters.`,
    textTooLong: `The limit is ${MAX_TEXT_LENGTH} characters. Shorten the text to send it.`,
    textInterrupted: 'Typing stopped, so some of it was not sent or not confirmed. Check what the TV shows.',
    storageRead: 'Some saved data couldn’t be read. If something is missing, restart Sofazap.',
    storageWrite: 'Couldn’t save on this phone. Free up some space, then restart Sofazap.',
    unexpected: 'Something went wrong. Try again.',
};

export const COMMON_TEXT = {
    cancel: 'Cancel',
    close: 'Close',
    connect: 'Connect',
    help: 'Help',
    tryAgain: 'Try again',
    loading: 'Loading…',
    clearText: 'Clear text',
    chooseDevice: 'Choose a device',
    noDevice: 'Connect to a TV or player to get started.',
    nowOn: 'On now',
};

export const TAB_TEXT = { remote: 'Remote', apps: 'Apps', search: 'Search', settings: 'Settings' };

export const CONNECTION_TEXT = {
    connected: 'Connected',
    connecting: 'Connecting…',
    notConnected: 'Not connected',
    reconnecting: 'Reconnecting… Check that the device is on.',
    reconnectingTv: 'Reconnecting… If the TV is off, press Power.',
    idle: 'Ready to connect.',
};

export const POWER_TEXT = {
    waking: 'Turning on… This can take up to 20 seconds.',
    standby: 'Standby',
    formatTurnedOn: (name) => `${name} is on.`,
};

export const DEVICES_TEXT = {
    title: 'Devices',
    subtitle: 'Choose what to control',
    onWifi: 'On Wi-Fi',
    scanning: 'Scanning…',
    searching: 'Looking for TVs and players on your Wi-Fi.',
    wifiNeeded: 'Sofazap reaches your TV over your home network. Join the same one on this phone.',
    remembered: 'My devices',
    found: 'Found on this network',
    rescan: 'Rescan',
    enterIp: 'Enter IP manually',
    ipAddress: 'IP address',
    ipExample: '192.168.1.20',
    ipHint: 'Find it in your router’s app, or on the TV under Settings > Network > About.',
    tvBadge: 'TV',
    online: 'Online',
    offline: 'Offline',
    checking: 'Checking…',
    needsSetup: 'Needs setup',
    isDefault: 'Default',
    turnOn: 'Turn on',
    rename: 'Rename',
    name: 'Name',
    save: 'Save',
    forget: 'Forget',
    setDefault: 'Set as default',
    moveUp: 'Move up',
    moveDown: 'Move down',
    formatTurnOn: (name) => `Turn on ${name}`,
    formatMoreOptions: (name) => `More options for ${name}`,
    formatMoved: (name, position, count) => `${name} is now number ${position} of ${count}.`,
};

export const KEY_LABELS = {
    Power: 'Power',
    Back: 'Back',
    Home: 'Home',
    Info: 'Info',
    Up: 'Up',
    Down: 'Down',
    Left: 'Left',
    Right: 'Right',
    Select: 'OK',
    InstantReplay: 'Instant replay',
    Rev: 'Rewind',
    Play: 'Play/Pause',
    Fwd: 'Fast forward',
    VolumeUp: 'Volume up',
    VolumeDown: 'Volume down',
    VolumeMute: 'Mute',
    ChannelUp: 'Channel up',
    ChannelDown: 'Channel down',
    FindRemote: 'Find my remote',
};

export const KEY_CAPTIONS = { ...KEY_LABELS, InstantReplay: 'Replay', Fwd: 'Forward', FindRemote: 'Find remote' };

export const REMOTE_TEXT = {
    modes: { buttons: 'Buttons', touchpad: 'Touchpad' },
    input: 'Input',
    chooseInput: 'Choose an input',
    keyboard: 'Keyboard',
    volume: 'VOL',
    channel: 'CH',
    homeScreen: 'Home screen',
    shortcutsHint: 'Apps you open will appear here',
    touchSurface: 'Touch surface',
    touchpadHints: ['Swipe to move · Tap for OK', 'Two-finger tap for Back', 'Hold for Info'],
    volumeHint:
        'This player changes the volume through your TV. Turn on HDMI-CEC in the settings of both the TV and the player.',
    formatChangeDevice: (name) => `${name}, change device`,
};

export const KEYBOARD_TEXT = {
    title: 'Keyboard',
    field: 'Text to send',
    placeholder: 'Type here',
    hint: 'Open a text box on the TV, and your text appears there.',
    sendAll: 'Send all',
    sendAllHint: 'Type first, then send',
    hide: 'Hide',
    hideHint: 'For passwords',
    backspace: 'Backspace',
    enter: 'Enter',
    send: 'Send',
    retype: 'Clear and retype',
    sending: 'Sending…',
};

export const APPS_TEXT = {
    title: 'Channels & Apps',
    segments: { apps: 'Apps', channels: 'TV channels' },
    filter: 'Filter',
    placeholders: { apps: 'Filter apps', channels: 'Filter channels' },
    empty: {
        apps: 'No apps reported by the device.',
        channels: 'No TV channels yet. Connect an antenna and scan for channels in the TV’s Live TV settings.',
    },
    notLoaded: 'The list will appear here as soon as the device sends it.',
    formatNoMatch: (query) => `Nothing matches “${query}”.`,
};

export const SEARCH_TEXT = {
    title: 'Search',
    placeholder: 'Movie or channel',
    onDevice: 'Search on device',
    installed: 'Search installed channels',
    recent: 'Recent searches',
    noRecent: 'Your last 10 searches will appear here.',
    checkTv: 'Look at the TV for results.',
    fallbackTitle: 'Nothing on the TV?',
    fallbackBody:
        'Newer devices may ignore searches from a phone. Open Search from the TV’s home screen with these keys, then:',
    typeOnTv: 'Type it on the TV',
    formatDelete: (text) => `Delete ${text}`,
};

export const SETTINGS_TEXT = {
    title: 'Settings',
    subtitle: 'Everything stays on this phone',
    remote: 'Remote control',
    switches: {
        autoConnect: { label: 'Auto-connect', hint: 'Connect to the default device when the app opens' },
        haptics: { label: 'Haptics', hint: 'Vibrate on each press' },
        analytics: { label: 'Usage analytics', hint: 'Never includes addresses, device names or what you type' },
    },
    remoteMode: 'Default remote mode',
    devices: 'Remembered devices',
    addDevice: 'Add a device',
    privacy: 'Privacy',
    clearAll: 'Clear all data',
    clearAllTitle: 'Clear all data?',
    clearAllMessage: 'This erases your remembered devices, settings and recent searches from this phone.',
    clearAllConfirm: 'Clear everything',
    about: 'About',
    disclaimer:
        'Sofazap is an unofficial remote for TVs and players that run Roku OS. It is not made or endorsed by, or affiliated with, Roku, Inc. or any TV maker. Roku is a trademark of Roku, Inc.',
};
