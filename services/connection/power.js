import { STATUS_REFRESH_DELAY_MS } from '../../constants/timeouts.js';
import { AppError, UnreachableError } from '../../utils/errors.js';
import { scheduleCallback } from '../../utils/timers.js';
import { getKeyPath } from '../protocol/commandPaths.js';

function getPowerKey({ isTv, supportsPowerOn, powerMode }) {
    if (isTv && powerMode === 'on') return 'PowerOff';
    if (isTv && powerMode === 'standby' && supportsPowerOn) return 'PowerOn';
    return 'Power';
}

export function createPower({ prober, connection, commandQueue, wakeUp, environment, feedback }) {
    function togglePower() {
        if (wakeUp.isWaking()) return;
        const isTv = connection.getDevice()?.isTv;
        let wasSent = false;

        // The stored power mode can be 15 s old. Only a TV's key depends on it.
        const refreshPowerMode = async () => (await prober.probeAddress(connection.getDevice())).error;

        function* generatePaths() {
            wasSent = true;
            yield getKeyPath(getPowerKey(connection.getDevice()));
        }

        function handleResult(error) {
            // A key that was sent may have arrived, and waking the TV would undo a PowerOff.
            if (error instanceof UnreachableError && !wasSent) wakeUp.wakeDevice();
            else if (error instanceof UnreachableError && !isTv) {
                feedback.reportCommandResult(new AppError('fullyOff', error.message));
            } else if (error) feedback.reportCommandResult(error);
            else scheduleCallback(connection.requestProbe, STATUS_REFRESH_DELAY_MS, environment.getForegroundSignal());
        }

        commandQueue.enqueueItem({
            prepareItem: isTv && refreshPowerMode,
            paths: generatePaths(),
            onSettled: handleResult,
        });
    }

    return { togglePower };
}
