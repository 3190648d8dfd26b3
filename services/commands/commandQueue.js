import { MAX_PENDING_ITEM_COUNT } from '../../constants/limits.js';
import { AppError, captureAppError, DeniedError, UnreachableError } from '../../utils/errors.js';
import { waitForState } from '../../utils/stores.js';

// Gated items follow the connection's command gate; the others go to any device whose address is verified.
const isGated = ({ kind }) => kind === 'key' || kind === 'text';

/**
 * The serial queue of all commands: one request in flight, in order, never retried.
 *
 * An item has:
 * - `kind`: 'key' (the only kind that overflow drops), 'text', 'release' or 'maintenance' (starts no probe).
 * - `paths`: an iterable of request paths. A generator resumes only after its previous request was accepted.
 * - `deviceId`: defaults to the selected device.
 * - `prepareItem()`: optional; runs before the first request and may resolve to an AppError.
 * - `onSettled(error)`: called once, with null on success.
 */
export function createCommandQueue({ deviceApi, prober, connection, environment }) {
    let pendingItems = [];
    let activeItem = null;
    let lastSettledAt = -Infinity;

    function getRejection(item) {
        const { deviceId, status, commandGate } = connection.store.getState();
        if (item.deviceId === null) return new AppError('noDevice', 'No device is selected');
        if (item.deviceId !== deviceId || !environment.isForeground()) {
            return new AppError('cancelled', 'The selected device changed or the app left the foreground');
        }
        if (commandGate !== 'closed') return null;
        return status === 'denied' ? new DeniedError('Probe refused') : new UnreachableError('Command gate closed');
    }

    /** Settles each gated item for which `getError` returns an error. The active item stops after its request. */
    function discardItems(getError) {
        for (const item of [activeItem, ...pendingItems]) {
            if (item && isGated(item)) item.rejection = getError(item) ?? item.rejection;
        }
        const rejectedItems = pendingItems.filter(({ rejection }) => rejection);
        pendingItems = pendingItems.filter(({ rejection }) => !rejection);
        rejectedItems.forEach((item) => item.onSettled(item.rejection));
    }

    function handleRequestError(item, error) {
        if (item.rejection) return item.rejection;

        if (error.isTimeout) discardItems(({ deviceId }) => (deviceId === item.deviceId ? error : null));
        if (item.kind !== 'maintenance' || error instanceof DeniedError) {
            connection.handleCommandError(item.deviceId, error);
        }
        return error;
    }

    async function sendItem(item) {
        const preparationError = item.prepareItem && (await item.prepareItem());
        if (preparationError || item.rejection) return handleRequestError(item, preparationError);
        for (const path of item.paths) {
            if (isWaiting(item)) await waitForState(connection.store, () => !isWaiting(item));
            const address = prober.getVerifiedAddress(item.deviceId);
            if (item.rejection || !address) return item.rejection ?? new UnreachableError('No verified address');
            const { error } = await captureAppError(deviceApi.sendCommand(address, path));
            if (error) return handleRequestError(item, error);
            connection.handleCommandAccepted(item.deviceId, { isKey: path.startsWith('/key') });
        }
        return null;
    }

    function isWaiting(item) {
        return isGated(item) && !item.rejection && connection.store.getState().commandGate === 'waiting';
    }

    async function processItems() {
        while (!activeItem && pendingItems.length > 0 && !isWaiting(pendingItems[0])) {
            const item = pendingItems.shift();
            activeItem = item;
            const error = await sendItem(item);
            activeItem = null;
            lastSettledAt = Date.now();
            item.onSettled(error);
        }
    }

    function enqueueItem({ kind = 'key', deviceId = connection.getDeviceId(), ...fields }) {
        const item = { kind, deviceId, ...fields };
        // With auto-connect off, the default device is selected but not yet contacted.
        if (isGated(item) && deviceId !== null && !connection.isActive()) connection.reconnectDevice();
        const rejection = isGated(item) && getRejection(item);
        if (rejection) return item.onSettled(rejection);
        pendingItems.push(item);
        const droppableIndex = pendingItems.findIndex((pendingItem) => pendingItem.kind === 'key');
        if (pendingItems.length > MAX_PENDING_ITEM_COUNT && droppableIndex !== -1) {
            const [droppedItem] = pendingItems.splice(droppableIndex, 1);
            droppedItem.onSettled(new AppError('overflow', `More than ${MAX_PENDING_ITEM_COUNT} pending items`));
        }
        processItems();
    }

    connection.store.subscribe(() => {
        discardItems(getRejection);
        processItems();
    });

    const isIdle = () => activeItem === null && pendingItems.length === 0;

    return {
        enqueueItem,
        /** Like `enqueueItem`, but resolves to the item's result. */
        submitItem: (item) => new Promise((resolve) => enqueueItem({ ...item, onSettled: resolve })),
        isIdle,
        getIdleDurationMs: () => (isIdle() ? Math.abs(Date.now() - lastSettledAt) : 0),
    };
}
