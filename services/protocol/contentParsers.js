import { MAX_APP_COUNT, MAX_CHANNEL_COUNT } from '../../constants/limits.js';
import { getChildren, getText, parseXmlRoot } from './xml.js';

const HOME_SCREEN_APP_ID = '562859';

export function parseApps(xml) {
    const apps = getChildren(parseXmlRoot(xml, 'apps'), 'app', MAX_APP_COUNT).map(parseAppElement);
    // URL parsers resolve "." and ".." as path segments even when percent-encoded.
    return removeDuplicates(
        apps.filter(({ appId }) => !['', '.', '..'].includes(appId)),
        'appId',
    );
}

/** Returns the foreground app or input as `{ appId, name }`. The home screen has `appId` null. */
export function parseActiveApp(xml) {
    const { appId, name } = parseAppElement(parseXmlRoot(xml, 'active-app').app ?? '');
    return { appId: appId && appId !== HOME_SCREEN_APP_ID ? appId : null, name };
}

export function parseTvChannels(xml) {
    const channels = getChildren(parseXmlRoot(xml, 'tv-channels'), 'channel', MAX_CHANNEL_COUNT)
        .filter((element) => getText(element['user-hidden']).toLowerCase() !== 'true')
        .map((element) => ({ number: getText(element.number), name: getText(element.name) }))
        .filter(({ number }) => number !== '');
    return removeDuplicates(channels, 'number');
}

function parseAppElement(element) {
    const appId = getText(element['@_id']);
    return {
        appId,
        name: getText(element) || appId,
        type: getText(element['@_type']),
        version: getText(element['@_version']),
    };
}

function removeDuplicates(entries, keyField) {
    const keys = new Set();
    return entries.filter((entry) => !keys.has(entry[keyField]) && keys.add(entry[keyField]));
}
