/** "Forget" and "Clear all data". Disconnecting comes first: it aborts the downloads that could write afterwards. */
export function createDataRemoval({
    recordStorage,
    devices,
    settings,
    recentSearches,
    connection,
    catalog,
    analytics,
}) {
    async function forgetDevice(deviceId) {
        if (connection.getDeviceId() === deviceId) connection.selectDevice(null);
        if (settings.store.getState().defaultDeviceId === deviceId) {
            settings.updateSettings({ defaultDeviceId: null, hasExplicitDefault: false });
        }
        analytics.track('device_forgotten');
        await Promise.all([devices.removeDevice(deviceId), catalog.deleteDeviceCache(deviceId)]);
    }

    async function clearAllData() {
        connection.selectDevice(null);
        [devices, settings, recentSearches].forEach((service) => service.resetState());
        await Promise.all([recordStorage.deleteAllRecords(), catalog.icons.deleteAllIcons()]);
    }

    return { forgetDevice, clearAllData };
}
