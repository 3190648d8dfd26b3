import { createFakeAnalytics } from '../../dev/adapters/fakeAnalytics.js';
import { createEmitter } from '../../utils/emitter.js';

export function createMemoryStorage(entries = {}) {
    const items = new Map(Object.entries(entries));
    return {
        items,
        getItem: async (key) => items.get(key) ?? null,
        setItem: async (key, value) => items.set(key, value),
        removeItem: async (key) => items.delete(key),
        getAllKeys: async () => [...items.keys()],
    };
}

function createMemoryFileStorage() {
    const files = new Map();
    const listPaths = (directoryPath) => [...files.keys()].filter((path) => path.startsWith(`${directoryPath}/`));
    return {
        files,
        listFiles: async (directoryPath) =>
            listPaths(directoryPath).map((path) => ({ name: path.split('/').at(-1), uri: `file:///${path}` })),
        async writeFile(directoryPath, fileName, bytes) {
            files.set(`${directoryPath}/${fileName}`, bytes);
            return `file:///${directoryPath}/${fileName}`;
        },
        deleteFile: async (directoryPath, fileName) => files.delete(`${directoryPath}/${fileName}`),
        deleteDirectory: async (directoryPath) => listPaths(directoryPath).forEach((path) => files.delete(path)),
    };
}

/** Adapters for Node: traffic goes to `network` (virtual or real), and everything else is recorded in memory. */
export function createMemoryAdapters(network) {
    const hapticLog = [];
    const keepAwakeLog = [];
    function subscribeToNetwork(listener) {
        const reportNetwork = () => listener(network.getPhoneNetwork());
        reportNetwork();
        return network.subscribe(reportNetwork);
    }
    return {
        httpAdapter: network.httpAdapter,
        createUdpSocket: network.createUdpSocket,
        networkMonitor: { subscribe: subscribeToNetwork },
        lifecycleMonitor: createEmitter(),
        keyValueStorage: createMemoryStorage(),
        fileStorage: createMemoryFileStorage(),
        haptics: { log: hapticLog, playFeedback: (style) => hapticLog.push(style) },
        keepAwake: { log: keepAwakeLog, setEnabled: (isEnabled) => keepAwakeLog.push(isEnabled) },
        analytics: createFakeAnalytics(),
    };
}
