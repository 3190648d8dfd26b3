// Runs the Expo CLI with no traffic beyond loopback: no telemetry, mDNS, DHCP broadcast or DevTools download.
Object.assign(process.env, {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_BONJOUR: '0',
    EXPO_UNSTABLE_HEADLESS: '1',
});

// The CLI has no setting that stops lan-network from looking up the route to a public address.
const loopbackInterface = { iname: 'lo', address: '127.0.0.1', netmask: '255.0.0.0', internal: true, gateway: null };
Object.assign(require('lan-network'), {
    lanNetwork: async () => loopbackInterface,
    lanNetworkSync: () => loopbackInterface,
});

require('expo/bin/cli');
