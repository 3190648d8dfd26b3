import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const MAX_BUNDLE_BYTES = 4.3e6;
const HERMES_MAGIC_HEX = 'c61fbc03c103191f';
const MULTICAST_ENTITLEMENT = 'com.apple.developer.networking.multicast';

function runExpo(commandLine, env = {}) {
    const options = { env: { ...process.env, ...env }, stdio: ['ignore', 'pipe', 'inherit'] };
    return execFileSync(process.execPath, ['dev/scripts/expoLauncher.cjs', ...commandLine.split(' ')], options);
}

const readOutputFile = (filePath) => readFileSync(path.join(OUTPUT_DIRECTORY, filePath));

function checkBundle(platform) {
    const bundlePath = JSON.parse(readOutputFile('metadata.json')).fileMetadata[platform].bundle;
    const bundle = readOutputFile(bundlePath);
    const { sources } = JSON.parse(readOutputFile(`${bundlePath}.map`));
    assert.equal(bundle.subarray(0, 8).toString('hex'), HERMES_MAGIC_HEX, `${platform}: not Hermes bytecode`);
    assert.ok(sources.includes('/platform/udp.js'), `${platform}: the native adapters are missing`);
    assert.deepEqual(
        sources.filter((source) => /^\/(dev|tests)\//.test(source)),
        [],
    );
    assert.ok(bundle.length <= MAX_BUNDLE_BYTES, `${platform}: ${bundle.length} bytes exceed ${MAX_BUNDLE_BYTES}`);
    console.log(`${platform}: Hermes bundle of ${(bundle.length / 1e6).toFixed(2)} MB, no module from dev/ or tests/`);
}

function readNativeConfig(multicastSetting) {
    const output = runExpo('config --type introspect --json', { SOFAZAP_IOS_MULTICAST: multicastSetting });
    return JSON.parse(output)._internal.modResults;
}

function checkIosConfig({ infoPlist, entitlements }) {
    assert.match(infoPlist.NSLocalNetworkUsageDescription, /^Sofazap/);
    assert.deepEqual(infoPlist.NSAppTransportSecurity, {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: true,
    });
    assert.equal(entitlements[MULTICAST_ENTITLEMENT], undefined);
    assert.equal(readNativeConfig('1').ios.entitlements[MULTICAST_ENTITLEMENT], true);
    console.log('ios: Info.plist allows local networking only, and the multicast entitlement is opt-in');
}

function checkAndroidManifest(manifest) {
    const listPermissions = (isBlocked) =>
        manifest['uses-permission']
            .filter(({ $ }) => ($['tools:node'] === 'remove') === isBlocked)
            .map(({ $ }) => $['android:name'].split('.').at(-1))
            .sort();
    assert.equal(manifest.application[0].$['android:usesCleartextTraffic'], 'true');
    assert.deepEqual(listPermissions(false), ['INTERNET', 'VIBRATE']);
    assert.deepEqual(listPermissions(true), [
        'AD_ID',
        'READ_EXTERNAL_STORAGE',
        'SYSTEM_ALERT_WINDOW',
        'WRITE_EXTERNAL_STORAGE',
    ]);
    console.log('android: the manifest allows cleartext HTTP and blocks the unused permissions');
}

const { ios, android } = readNativeConfig('0');
checkIosConfig(ios);
checkAndroidManifest(android.manifest.manifest);
runExpo(`export -p ios -p android --source-maps --output-dir ${OUTPUT_DIRECTORY}`);
['ios', 'android'].forEach(checkBundle);
