import { TUNER_APP_ID, TV_INPUTS } from '../../constants/protocol.js';

const STATELESS_KEYS = 'Up Down Left Right Select Back Info InstantReplay Rev Fwd Play Search FindRemote'.split(' ');

function changeVolume(state, changes) {
    return state.isTv || state.hasCecVolume ? { isMuted: false, ...changes } : {};
}

function stepChannel({ channels, tunedChannel, activeAppId }, offset) {
    if (activeAppId !== TUNER_APP_ID) return {};
    const index = channels.findIndex(({ number }) => number === tunedChannel);
    return { tunedChannel: channels.at((index + offset) % channels.length)?.number };
}

const KEY_EFFECTS = new Map([
    ...STATELESS_KEYS.map((key) => [key, () => ({})]),
    ...TV_INPUTS.map(({ key, appId }) => [key, ({ isTv }) => (isTv ? { activeAppId: appId } : {})]),
    ['Home', () => ({ activeAppId: null })],
    ['VolumeUp', (state) => changeVolume(state, { volume: Math.min(100, state.volume + 1) })],
    ['VolumeDown', (state) => changeVolume(state, { volume: Math.max(0, state.volume - 1) })],
    ['VolumeMute', (state) => changeVolume(state, { isMuted: !state.isMuted })],
    ['ChannelUp', (state) => stepChannel(state, 1)],
    ['ChannelDown', (state) => stepChannel(state, -1)],
    ['Power', ({ isOn }) => ({ isOn: !isOn })],
    ['PowerOn', () => ({ isOn: true })],
    ['PowerOff', () => ({ isOn: false })],
    ['Backspace', ({ text }) => ({ text: Array.from(text).slice(0, -1).join('') })],
    ['Enter', ({ text, submittedTexts }) => ({ text: '', submittedTexts: [...submittedTexts, text] })],
]);

/** Returns the function from a device state to the changes that `key` causes, or undefined for an unknown key. */
export function getKeyEffect(key) {
    const character = /^Lit_(.)$/su.exec(key)?.[1];
    return character ? ({ text }) => ({ text: text + character }) : KEY_EFFECTS.get(key);
}
