// Apple grants the multicast entitlement on request, and signing fails without the grant, so it is opt-in.
export default function extendConfig({ config }) {
    if (process.env.SOFAZAP_IOS_MULTICAST !== '1') return config;
    return { ...config, ios: { ...config.ios, entitlements: { 'com.apple.developer.networking.multicast': true } } };
}
