import { LONG_TOAST_DURATION_MS } from '../constants/timeouts.js';
import { createAnalytics } from './analytics.js';
import { createCatalog } from './cache/catalog.js';
import { createCommandQueue } from './commands/commandQueue.js';
import { createCommands } from './commands/commands.js';
import { createHeldKeys } from './commands/heldKeys.js';
import { createKeyInput } from './commands/keyInput.js';
import { createTextSync } from './commands/textSync.js';
import { createAccessCheck } from './connection/accessCheck.js';
import { createActiveApp } from './connection/activeApp.js';
import { createConnection } from './connection/connection.js';
import { createDiagnosis } from './connection/diagnosis.js';
import { createLaunchFlow } from './connection/launchFlow.js';
import { createPower } from './connection/power.js';
import { createWakeUp } from './connection/wakeUp.js';
import { createDeviceSearch } from './discovery/deviceSearch.js';
import { createProber } from './discovery/prober.js';
import { createScanner } from './discovery/scanner.js';
import { createEnvironment } from './environment.js';
import { createFeedback } from './feedback.js';
import { createDeviceApi } from './protocol/deviceApi.js';
import { createDataRemoval } from './storage/dataRemoval.js';
import { createDevices } from './storage/devices.js';
import { createRecentSearches } from './storage/recentSearches.js';
import { createRecordStorage } from './storage/recordStorage.js';
import { createSettings } from './storage/settings.js';
import { createToasts } from './toastStore.js';
import { createWakeLock } from './wakeLock.js';

/**
 * The composition root. Each factory takes what it needs from the services above it, and its listeners run after
 * theirs. Nothing is read or sent until `launchFlow.startApp()`.
 */
export function createServices(adapters) {
    const { createUdpSocket, fileStorage, haptics, keepAwake, keyValueStorage } = adapters;
    const services = {};

    services.environment = createEnvironment(adapters);
    services.toasts = createToasts(services);
    services.recordStorage = createRecordStorage({
        keyValueStorage,
        onError: (errorCode) => services.toasts.showError(errorCode, { durationMs: LONG_TOAST_DURATION_MS }),
    });
    services.settings = createSettings(services);
    services.devices = createDevices(services);
    services.recentSearches = createRecentSearches(services);
    services.analytics = createAnalytics({ ...services, adapter: adapters.analytics });
    services.feedback = createFeedback({ ...services, haptics });
    services.wakeLock = createWakeLock({ ...services, keepAwake });

    services.deviceApi = createDeviceApi(adapters.httpAdapter);
    services.prober = createProber(services);
    services.startSearch = createDeviceSearch({ ...services, createUdpSocket });
    services.scanner = createScanner(services);
    services.connection = createConnection(services);
    services.commandQueue = createCommandQueue(services);

    services.activeApp = createActiveApp(services);
    services.checkAccess = createAccessCheck(services);
    services.diagnosis = createDiagnosis(services);
    services.wakeUp = createWakeUp({ ...services, createUdpSocket });
    services.power = createPower(services);
    services.commands = createCommands(services);
    services.holdKey = createHeldKeys(services);
    services.keyInput = createKeyInput(services);
    services.textSync = createTextSync(services);

    services.catalog = createCatalog({ ...services, fileStorage });
    services.dataRemoval = createDataRemoval(services);
    services.launchFlow = createLaunchFlow(services);
    return services;
}
