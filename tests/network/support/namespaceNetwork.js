import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { setTimeout as waitForTimeout } from 'node:timers/promises';
import { createLanNetwork } from '../../../dev/network/lanNetwork.js';
import { createServices } from '../../../services/createServices.js';
import { createMemoryAdapters } from '../../support/memoryAdapters.js';
import '../../support/setupNode.js';
import { prepareIsolatedNamespace, runIpCommand } from './ipCommand.js';

/** Links this process, the phone, to a second namespace that holds the fake devices. Neither has another link. */
export async function startNamespaceNetwork(profiles) {
    prepareIsolatedNamespace();
    const hostArguments = ['--net', process.execPath, path.join(import.meta.dirname, 'deviceHost.js')];
    const host = spawn('unshare', hostArguments, { stdio: ['ignore', 'inherit', 'inherit', 'ipc'] });
    await once(host, 'message');
    runIpCommand(`link add phone0 type veth peer name devices0 netns ${host.pid}`);
    runIpCommand('address add 192.168.1.10/24 dev phone0');
    runIpCommand('link set phone0 up');
    runIpCommand('route add 224.0.0.0/4 dev phone0');

    async function callHost(...message) {
        host.send(message);
        return (await once(host, 'message'))[0].value;
    }

    for (const profile of profiles) await callHost('addDevice', profile);
    const network = createLanNetwork();
    // The kernel reports the link's carrier asynchronously.
    while (!network.getPhoneNetwork().isWifi) await waitForTimeout(10);
    let adapters;

    const stopApp = () => adapters?.lifecycleMonitor.emit({ isForeground: false });

    /** Starts the real services on Node's sockets, after stopping the previous instance. */
    async function startApp(adapterOverrides) {
        stopApp();
        adapters = { ...createMemoryAdapters(network), ...adapterOverrides };
        const services = createServices(adapters);
        await services.launchFlow.startApp();
        return { ...services, adapters };
    }

    async function closeNetwork() {
        stopApp();
        runIpCommand('link del phone0');
        host.disconnect();
        await once(host, 'exit');
    }

    const devices = profiles.map((_, index) => ({
        setState: (changes) => callHost('setState', index, changes),
        getState: () => callHost('getState', index),
        getCommandLog: () => callHost('getCommandLog', index),
    }));
    return { devices, setAddresses: (ips) => callHost('setAddresses', ips), startApp, stopApp, close: closeNetwork };
}
