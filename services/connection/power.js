import { STATUS_REFRESH_DELAY_MS } from '../../constants/timeouts.js';
import { UnreachableError } from '../../utils/errors.js';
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
        let wasSent = false;

        // The stored power mode can be 15 s old.
        const refreshPowerMode = async () => (await prober.probeAddress(connection.getDevice())).error;

        function* generatePaths() {
            wasSent = true;
            yield getKeyPath(getPowerKey(connection.getDevice()));
        }

        function handleResult(error) {
            // A key that was sent may have arrived, and waking the TV would undo a PowerOff.
            if (error instanceof UnreachableError && !wasSent) wakeUp.wakeDevice();
            else if (error) feedback.reportCommandResult(error);
            else scheduleCallback(connection.requestProbe, STATUS_REFRESH_DELAY_MS, environment.getForegroundSignal());
        }

        commandQueue.enqueueItem({ prepareItem: refreshPowerMode, paths: generatePaths(), onSettled: handleResult });
    }

    return { togglePower };
}
