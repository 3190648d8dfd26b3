import { renderActiveApp, renderApps, renderChannels, renderDescription, renderDeviceInfo } from './documents.js';
import { renderIcon } from './icons.js';
import { getKeyEffect } from './keyEffects.js';

const LIMITED_MODE_RESPONSE = { status: 403, body: 'ECP command not allowed in Limited mode.' };
const createXmlResponse = (body) => ({ status: 200, contentType: 'text/xml; charset="utf-8"', body });

function routeKey(state, action, key) {
    const applyEffect = getKeyEffect(key);
    if (!applyEffect) return { status: 400 };
    if (state.accessMode === 'limited') return { status: 403 };
    const otherHeldKeys = state.heldKeys.filter((heldKey) => heldKey !== key);
    if (action === 'keyup') {
        return { status: state.heldKeys.includes(key) ? 200 : 202, changes: { heldKeys: otherHeldKeys } };
    }
    const heldKeys = action === 'keydown' ? [...otherHeldKeys, key] : state.heldKeys;
    return { status: 200, changes: { ...applyEffect(state), heldKeys } };
}

function routeCommand(state, [action, argument], query) {
    if (/^key(press|down|up)$/.test(action)) return routeKey(state, action, argument);
    if (state.accessMode === 'limited') return LIMITED_MODE_RESPONSE;
    if (action === 'launch' && state.apps.some(({ id }) => id === argument)) {
        const changes = { activeAppId: argument, tunedChannel: query.get('lcn') ?? state.tunedChannel };
        return { status: state.activeAppId === argument ? 204 : 200, changes };
    }
    if (action !== 'search' || argument !== 'browse') return { status: 404 };
    return { status: 200, changes: parseInt(state.softwareVersion, 10) < 12 ? { text: query.get('keyword') } : {} };
}

function routeQuery(state, [, resource, argument]) {
    if (resource === 'device-info') return createXmlResponse(renderDeviceInfo(state));
    if (resource === 'active-app') return createXmlResponse(renderActiveApp(state));
    if (state.accessMode === 'limited') return LIMITED_MODE_RESPONSE;
    if (resource === 'apps') return createXmlResponse(renderApps(state));
    if (resource === 'tv-channels' && state.isTv) return createXmlResponse(renderChannels(state));
    const appIndex = state.apps.findIndex(({ id }) => id === argument);
    if (resource !== 'icon' || appIndex === -1) return { status: 404 };
    return { status: 200, contentType: 'image/png', body: renderIcon(appIndex) };
}

/** Returns `{ status, contentType, body, changes }`, with the statuses of a real device in each access mode. */
export function routeRequest(state, { method, path }) {
    const { pathname, searchParams } = new URL(path, 'http://device');
    const segments = pathname.split('/').slice(1).map(decodeURIComponent);
    if (pathname === '/') return createXmlResponse(renderDescription(state));
    if (state.fault === 'forbid') return { status: 403 };
    if (state.accessMode === 'disabled') return { status: 401 };
    return method === 'POST' ? routeCommand(state, segments, searchParams) : routeQuery(state, segments);
}
