export const ACCESS_TEXT = {
    title: 'Allow control',
    menuPath: 'Settings > System > Advanced system settings > Control by mobile apps > Network access',
    openMenu: 'On the TV, open',
    chooseEnabled: 'Choose “Enabled”',
    chooseEnabledHint: 'You only have to do this once.',
    getRemote: 'Get to the TV’s menu',
    getRemoteHint:
        'Sofazap can’t change this setting. Use the physical remote or, if it’s lost, the official Roku app.',
    remoteNeeded: 'Changing it needs the physical remote or the official Roku app.',
    waiting: 'Sofazap continues by itself once the setting changes.',
};

export const HELP_TEXT = {
    title: 'Troubleshoot',
    subtitle: 'Get your remote working',
    testConnection: 'Test connection',
    checks: ['Wi-Fi', 'Address', 'Device answers', 'Control allowed'],
    checkResults: { passed: 'Passed', failed: 'Failed', running: 'Checking…', skipped: 'Not checked' },
    suggestedStep: 'Do this',
    steps: 'Things to try',
    openPhoneSettings: 'Open phone settings',
    localNetworkPermission: 'Also allow “Local Network” for Sofazap in the phone’s settings.',
    formatSuccess: (name) => `Everything works. ${name} answers and accepts keys.`,
};

export const HELP_STEPS = [
    {
        id: 'wifi',
        title: 'Check the phone’s Wi-Fi',
        body: 'Turn Wi-Fi on and join your home network. Mobile data can’t reach the TV, and a VPN can block it.',
        errorCodes: ['noWifi', 'noAddress'],
    },
    {
        id: 'network',
        title: 'Use the same network',
        body: 'The phone and the TV must be on the same Wi-Fi. Guest, hotel and office networks usually keep devices apart.',
        errorCodes: ['publicNetwork', 'otherNetwork', 'noDevices'],
    },
    {
        id: 'access',
        title: 'Enable mobile-app control on the device',
        body: `On the TV, open ${ACCESS_TEXT.menuPath} and choose “Enabled”. ${ACCESS_TEXT.remoteNeeded}`,
        errorCodes: ['denied'],
    },
    {
        id: 'reboot',
        title: 'Reboot the TV',
        body: 'Unplug it for 10 seconds, plug it back in and wait for the home screen. To turn a TV on from the phone, keep Settings > System > Power > Fast TV start on.',
        errorCodes: ['unreachable', 'rejected', 'busy', 'notFound'],
    },
    {
        id: 'reinstall',
        title: 'Reinstall the app',
        body: 'This is the last resort. Reinstalling Sofazap erases your remembered devices and settings.',
        errorCodes: [],
    },
];
