import { RECONNECT_SSDP_DELAY_MS, RELEASE_SEARCH_TIMEOUT_MS } from '../../constants/timeouts.js';
import { DeniedError } from '../../utils/errors.js';
import { createDeadline, createTaskController } from '../../utils/timers.js';
import { getKeyPath } from '../protocol/commandPaths.js';

/** Returns `holdKey(key)`, which sends `keydown` and returns the function that sends its `keyup`. */
export function createHeldKeys({ commandQueue, connection, prober, startSearch, environment, feedback }) {
    // Holds whose keyup failed. The device may still repeat the key, so each is released at the next contact.
    const unreleasedHolds = new Set();
    const searchTask = createTaskController();
    let searchEndTime = 0;

    function searchUnreleasedDevices() {
        const remainingMs = searchEndTime - Date.now();
        if (unreleasedHolds.size === 0 || remainingMs <= 0 || !environment.canUseNetwork()) return searchTask.abort();
        startSearch({
            getKnownDevices: () => [...unreleasedHolds].map(({ device }) => device),
            ssdpDelayMs: RECONNECT_SSDP_DELAY_MS,
            signal: createDeadline(remainingMs, searchTask.restart()).signal,
        });
    }

    function markReleased(hold) {
        hold.isDown = false;
        unreleasedHolds.delete(hold);
        if (unreleasedHolds.size === 0) searchTask.abort();
    }

    function* generateKeydown(hold) {
        // This hold's keyup also ends an earlier hold of the same key, whose retry would end this one too early.
        for (const earlierHold of unreleasedHolds) {
            if (earlierHold.device.id === hold.device.id && earlierHold.key === hold.key) markReleased(earlierHold);
        }
        hold.isDown = true;
        yield getKeyPath(hold.key, 'keydown');
    }

    function* generateKeyup(hold) {
        if (hold.isDown) yield getKeyPath(hold.key, 'keyup');
        markReleased(hold);
    }

    function enqueueKeyup(hold, kind) {
        function handleResult(error) {
            hold.isKeyupPending = false;
            if (!error || unreleasedHolds.has(hold)) return;
            unreleasedHolds.add(hold);
            // A denied device is probed every 2 s anyway.
            if (error instanceof DeniedError) return;
            searchEndTime = Date.now() + RELEASE_SEARCH_TIMEOUT_MS;
            searchUnreleasedDevices();
        }
        hold.isKeyupPending = true;
        commandQueue.enqueueItem({
            kind,
            deviceId: hold.device.id,
            paths: generateKeyup(hold),
            onSettled: handleResult,
        });
    }

    prober.onResult(({ fields }) => {
        for (const hold of unreleasedHolds) {
            if (hold.device.id === fields.id && !hold.isKeyupPending) enqueueKeyup(hold, 'maintenance');
        }
    });
    environment.onChange(searchUnreleasedDevices);

    return function holdKey(key) {
        const hold = { key, device: connection.getDevice(), isDown: false, isKeyupPending: false };
        function handleResult(error) {
            if (error instanceof DeniedError) hold.isDown = false;
            feedback.reportCommandResult(error);
        }
        commandQueue.enqueueItem({ paths: generateKeydown(hold), onSettled: handleResult });
        return () => hold.device && enqueueKeyup(hold, 'release');
    };
}
