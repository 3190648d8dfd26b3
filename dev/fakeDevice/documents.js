const escapeXml = (text) => String(text).replace(/[<>&"']/g, (character) => `&#${character.charCodeAt(0)};`);

function renderDocument(rootName, content) {
    return `<?xml version="1.0" encoding="UTF-8" ?>\n<${rootName}>\n${content}\n</${rootName}>\n`;
}

function renderFields(fields) {
    return Object.entries(fields)
        .filter(([, value]) => value !== undefined)
        .map(([name, value]) => `<${name}>${escapeXml(value)}</${name}>`)
        .join('\n');
}

function renderApp({ id, name, type, version }) {
    return `<app id="${escapeXml(id)}" type="${type}" version="${version}">${escapeXml(name)}</app>`;
}

export function renderDeviceInfo(state) {
    const fields = {
        'serial-number': state.serialNumber,
        'model-name': state.model,
        'is-tv': state.isTv,
        'wifi-mac': state.macAddress,
        'friendly-device-name': state.name,
        'user-device-name': state.name,
        'software-version': state.softwareVersion,
        'ecp-setting-mode': parseInt(state.softwareVersion, 10) >= 14 ? state.accessMode : undefined,
        'power-mode': state.isOn ? 'PowerOn' : 'Ready',
        'supports-find-remote': state.supportsFindRemote,
        'supports-wake-on-wlan': state.isTv,
        'supports-cec-audio-volume-control': state.isTv ? undefined : state.hasCecVolume,
    };
    return renderDocument('device-info', renderFields(fields));
}

export function renderDescription({ name, model, serialNumber }) {
    const fields = { deviceType: 'urn:roku-com:device:player:1-0', friendlyName: name, modelName: model, serialNumber };
    return renderDocument('root', `<device>${renderFields(fields)}</device>`);
}

export function renderApps({ apps }) {
    return renderDocument('apps', apps.map(renderApp).join('\n'));
}

export function renderActiveApp({ apps, activeAppId }) {
    const app = apps.find(({ id }) => id === activeAppId);
    return renderDocument('active-app', app ? renderApp(app) : '<app>Roku</app>');
}

export function renderChannels({ channels }) {
    const renderChannel = ({ number, name, isHidden = false }) =>
        `<channel>${renderFields({ number, name, type: 'air-digital', 'user-hidden': isHidden })}</channel>`;
    return renderDocument('tv-channels', channels.map(renderChannel).join('\n'));
}

export function renderSsdpResponse({ ip, port, serialNumber, softwareVersion }) {
    const headers = ['ST: roku:ecp', `USN: uuid:roku:ecp:${serialNumber}`, `LOCATION: http://${ip}:${port}/`];
    return [
        'HTTP/1.1 200 OK',
        'Cache-Control: max-age=3600',
        `Server: Roku/${softwareVersion} UPnP/1.0`,
        ...headers,
        '',
        '',
    ].join('\r\n');
}
