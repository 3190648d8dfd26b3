import { getCharacterPath, getKeyPath } from '../protocol/commandPaths.js';

// Stands for a character on the device whose value is unknown. It matches nothing, so it is always deleted.
const UNKNOWN_CHARACTER = null;

/**
 * The model of one text field on the device. `text` is what the phone shows, `targetCharacters` what the device should
 * hold and `deviceCharacters` what it may hold now.
 */
export function createTextField(text = '') {
    return { text, targetCharacters: [], deviceCharacters: [], isSubmitted: false, isStopped: false };
}

function getCommonPrefixLength({ deviceCharacters, targetCharacters }) {
    const index = deviceCharacters.findIndex((character, position) => character !== targetCharacters[position]);
    return index === -1 ? deviceCharacters.length : index;
}

export function countRemainingRequests(field) {
    return field.deviceCharacters.length + field.targetCharacters.length - 2 * getCommonPrefixLength(field);
}

/** Accounts for one character that the device held before the phone typed anything. */
export function addUnknownCharacter(field) {
    field.deviceCharacters.unshift(UNKNOWN_CHARACTER);
}

/** Returns a field with the same text that first deletes everything `field` may have typed. */
export function createRetypedField(field) {
    return { ...createTextField(field.text), deviceCharacters: field.deviceCharacters.map(() => UNKNOWN_CHARACTER) };
}

/**
 * Yields the requests that make the device's text equal to the target, which may change between requests.
 * A character counts from when it is sent and a Backspace from when it is accepted, so after a failure
 * `deviceCharacters.length` is an upper bound.
 */
export function* generateFieldPaths(field) {
    const { deviceCharacters } = field;
    while (!field.isStopped && countRemainingRequests(field) > 0) {
        if (getCommonPrefixLength(field) < deviceCharacters.length) {
            yield getKeyPath('Backspace');
            deviceCharacters.pop();
        } else {
            deviceCharacters.push(field.targetCharacters[deviceCharacters.length]);
            yield getCharacterPath(deviceCharacters.at(-1));
        }
    }
    if (field.isSubmitted && !field.isStopped) yield getKeyPath('Enter');
}
