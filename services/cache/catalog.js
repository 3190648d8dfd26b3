import { parseStoredApps, parseStoredChannels } from '../storage/schemas.js';
import { createIconCache } from './iconCache.js';
import { createListCache } from './listCache.js';

/** The selected device's apps, TV channels and icons. */
export function createCatalog(dependencies) {
    const { deviceApi } = dependencies;
    const icons = createIconCache(dependencies);
    const apps = createListCache(dependencies, {
        name: 'apps',
        fetchEntries: deviceApi.getApps,
        parseStoredEntries: parseStoredApps,
        onRefreshed: icons.synchronizeIcons,
    });
    const channels = createListCache(dependencies, {
        name: 'channels',
        fetchEntries: deviceApi.getTvChannels,
        parseStoredEntries: parseStoredChannels,
    });

    function deleteDeviceCache(deviceId) {
        return Promise.all([
            apps.deleteEntries(deviceId),
            channels.deleteEntries(deviceId),
            icons.deleteIcons(deviceId),
        ]);
    }

    return { apps, channels, icons, deleteDeviceCache };
}
