import { ACCESS_CHECK_PATH } from '../protocol/commandPaths.js';

/** Returns `checkAccess(deviceId)`, and runs it after each passed probe of a denied device to clear the denial. */
export function createAccessCheck({ prober, connection, commandQueue }) {
    let isRecheckPending = false;

    /** Resolves to null if the device accepts keys, otherwise to an AppError. */
    function checkAccess(deviceId) {
        return commandQueue.submitItem({ kind: 'maintenance', deviceId, paths: [ACCESS_CHECK_PATH] });
    }

    prober.onResult(async ({ fields, isDenied }) => {
        const { status, deviceId } = connection.store.getState();
        if (status !== 'denied' || fields.id !== deviceId || isDenied || isRecheckPending) return;
        isRecheckPending = true;
        await checkAccess(deviceId);
        isRecheckPending = false;
    });

    return checkAccess;
}
