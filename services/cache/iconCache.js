import { createStore } from 'zustand/vanilla';
import { ICON_QUIET_PERIOD_MS } from '../../constants/timeouts.js';
import { captureAppError, ResponseError } from '../../utils/errors.js';
import { createSerialExecutor } from '../../utils/serialExecutor.js';
import { encodeIdentifier, getIconKey } from '../../utils/text.js';
import { createTaskController, waitForDelay } from '../../utils/timers.js';

const ROOT_DIRECTORY = 'icons';
const getDirectory = (deviceId) => `${ROOT_DIRECTORY}/${encodeIdentifier(deviceId)}`;
const getFileKey = (fileName) => fileName.split('.')[0];

/**
 * The selected device's icon files. `iconUris` maps `getIconKey(app)` to a URI, and comes from the directory listing:
 * a stored URI would break when iOS moves the app's container or the system purges the cache.
 */
export function createIconCache({ fileStorage, deviceApi, connection, commandQueue, toasts }) {
    const store = createStore(() => ({ iconUris: {} }));
    const downloadTask = createTaskController();
    // Icons that the device does not serve are not requested again until the selection changes.
    const unavailableKeys = new Set();
    let priorityKeys = [];
    const runSerially = createSerialExecutor();

    /** File operations run in call order, so a deletion cannot overtake a write. Resolves to null on failure. */
    function enqueueOperation(runOperation) {
        return runSerially(runOperation).catch(() => {
            toasts.showError('storageWrite');
            return null;
        });
    }

    /** Publishes the device's files, after deleting those for which `isCurrent(iconKey)` is false. */
    function loadIcons(deviceId, isCurrent = () => true) {
        return enqueueOperation(async () => {
            const iconUris = {};
            for (const { name, uri } of await fileStorage.listFiles(getDirectory(deviceId))) {
                if (isCurrent(getFileKey(name))) iconUris[getFileKey(name)] = uri;
                else await fileStorage.deleteFile(getDirectory(deviceId), name);
            }
            if (deviceId === connection.getDeviceId()) store.setState({ iconUris });
        });
    }

    /** Resolves to false if further downloads are pointless. */
    async function downloadIcon(app, signal) {
        const iconKey = getIconKey(app);
        const { value, error } = await captureAppError(
            deviceApi.getIcon(connection.getDevice(), app.appId, { signal }),
        );
        if (signal.aborted) return false;
        if (error instanceof ResponseError && error.code !== 'busy') unavailableKeys.add(iconKey);
        if (error) return error instanceof ResponseError;
        const fileName = `${iconKey}.${value.extension}`;
        const uri = await enqueueOperation(() =>
            fileStorage.writeFile(getDirectory(app.deviceId), fileName, value.bytes),
        );
        if (uri && !signal.aborted) store.setState(({ iconUris }) => ({ iconUris: { ...iconUris, [iconKey]: uri } }));
        return uri !== null;
    }

    /** Makes the files match `apps`. Downloads run one at a time and pause while commands are being sent. */
    async function synchronizeIcons(apps) {
        const signal = downloadTask.restart();
        const remainingApps = new Map(apps.map((app) => [getIconKey(app), app]));
        await loadIcons(connection.getDeviceId(), (iconKey) => remainingApps.has(iconKey));
        [...Object.keys(store.getState().iconUris), ...unavailableKeys].forEach((key) => remainingApps.delete(key));
        while (remainingApps.size > 0 && !signal.aborted) {
            const pauseMs = ICON_QUIET_PERIOD_MS - commandQueue.getIdleDurationMs();
            if (pauseMs > 0) {
                await waitForDelay(pauseMs, signal);
                continue;
            }
            const iconKey = priorityKeys.find((key) => remainingApps.has(key)) ?? remainingApps.keys().next().value;
            if (!(await downloadIcon(remainingApps.get(iconKey), signal))) return;
            remainingApps.delete(iconKey);
        }
    }

    connection.store.subscribe(({ commandGate }) => commandGate === 'open' || downloadTask.abort());
    connection.onDeviceChange((deviceId) => {
        unavailableKeys.clear();
        store.setState({ iconUris: {} });
        if (deviceId !== null) loadIcons(deviceId);
    });

    return {
        store,
        synchronizeIcons,
        /** Downloads the icons of the visible `apps` before the others. */
        prioritizeIcons: (apps) => (priorityKeys = apps.map(getIconKey)),
        deleteIcons: (deviceId) => enqueueOperation(() => fileStorage.deleteDirectory(getDirectory(deviceId))),
        deleteAllIcons: () => enqueueOperation(() => fileStorage.deleteDirectory(ROOT_DIRECTORY)),
    };
}
