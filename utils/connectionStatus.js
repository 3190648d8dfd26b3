import { CONNECTION_TEXT } from '../constants/messages.js';

/** Whether the app is contacting the selected device. */
export function isConnectionActive(status) {
    return status !== 'idle' && status !== 'scanning';
}

/** Whether a command can be expected to arrive: while connecting, commands wait for the probe. */
export function canSendCommands(status) {
    return status === 'connected' || status === 'connecting';
}

export function describeConnection(status) {
    if (status === 'connected') return { tone: 'success', label: CONNECTION_TEXT.connected };
    if (status === 'connecting') return { tone: 'warning', label: CONNECTION_TEXT.connecting };
    return { tone: isConnectionActive(status) ? 'error' : 'inactive', label: CONNECTION_TEXT.notConnected };
}
