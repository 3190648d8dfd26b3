import { TUNER_APP_ID } from '../../constants/protocol.js';
import { splitTypableCharacters } from '../../utils/text.js';

/** `action` is 'keypress', 'keydown' or 'keyup'. */
export function getKeyPath(key, action = 'keypress') {
    return `/${action}/${encodeURIComponent(key)}`;
}

export function getCharacterPath(character) {
    return getKeyPath(`Lit_${character}`);
}

export function getLaunchPath(appId) {
    return `/launch/${encodeURIComponent(appId)}`;
}

/** The parameter that a TV reads depends on its OS version, so all three are sent. */
export function getTunePath(channelNumber) {
    const value = encodeURIComponent(channelNumber);
    return `${getLaunchPath(TUNER_APP_ID)}?ch=${value}&chan=${value}&lcn=${value}`;
}

export function getSearchPath(keyword) {
    return `/search/browse?keyword=${encodeURIComponent(splitTypableCharacters(keyword).join(''))}`;
}

/** Releases a key that is not held: it has no effect, but its status shows whether keys are accepted. */
export const ACCESS_CHECK_PATH = getKeyPath('Lit_a', 'keyup');
