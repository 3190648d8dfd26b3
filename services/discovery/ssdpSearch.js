import { SSDP_ADDRESS, SSDP_PORT } from '../../constants/protocol.js';
import { SSDP_INTERVALS_MS } from '../../constants/timeouts.js';
import { getBackoffInterval, waitForDelay } from '../../utils/timers.js';
import { parseSsdpResponse, SSDP_SEARCH_MESSAGE } from '../protocol/ssdp.js';
import { openUdpSession } from './udpSession.js';

/** Repeats M-SEARCH with backoff until `signal` aborts. */
export async function runSsdpSearch({ createUdpSocket, onResponse, onSendFailure, signal }) {
    function handleMessage(message, senderIp) {
        const response = parseSsdpResponse(message, senderIp);
        if (response) onResponse(response);
    }
    const sendDatagram = openUdpSession({ createUdpSocket, onMessage: handleMessage, signal });
    for (let attemptIndex = 0; !signal.aborted; attemptIndex++) {
        if (!(await sendDatagram(SSDP_SEARCH_MESSAGE, SSDP_PORT, SSDP_ADDRESS))) onSendFailure();
        await waitForDelay(getBackoffInterval(SSDP_INTERVALS_MS, attemptIndex), signal);
    }
}
