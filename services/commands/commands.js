import { getKeyPath, getLaunchPath, getSearchPath, getTunePath } from '../protocol/commandPaths.js';

/** The single-request commands. Each resolves to whether the device accepted it, and reports a failure itself. */
export function createCommands({ commandQueue, connection, devices, activeApp, feedback, analytics }) {
    async function sendCommand(path) {
        const error = await commandQueue.submitItem({ paths: [path] });
        feedback.reportCommandResult(error);
        return error === null;
    }

    async function switchApp(path) {
        const isAccepted = await sendCommand(path);
        if (isAccepted) {
            activeApp.refreshActiveApp();
            activeApp.scheduleRefresh();
        }
        return isAccepted;
    }

    async function sendKey(key) {
        if (key === 'Home' || key.startsWith('Input')) return switchApp(getKeyPath(key));
        const isAccepted = await sendCommand(getKeyPath(key));
        if (isAccepted && (key === 'Select' || key === 'Back')) activeApp.scheduleRefresh();
        return isAccepted;
    }

    function openContent(path, eventName) {
        feedback.playHaptic('medium');
        analytics.track(eventName);
        return switchApp(path);
    }

    async function launchApp(appId) {
        const deviceId = connection.getDeviceId();
        const isAccepted = await openContent(getLaunchPath(appId), 'app_launched');
        if (isAccepted) devices.addRecentApp(deviceId, appId);
        return isAccepted;
    }

    return {
        sendKey,
        launchApp,
        tuneChannel: (channelNumber) => openContent(getTunePath(channelNumber), 'channel_tuned'),
        searchOnDevice: (keyword) => openContent(getSearchPath(keyword), 'search_sent'),
    };
}
