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

function getCommonPrefixLength(first, second) {
    const mismatchIndex = first.findIndex((character, index) => character !== second[index]);
    return mismatchIndex === -1 ? first.length : mismatchIndex;
}

export function countRemainingRequests({ deviceCharacters, targetCharacters }) {
    const prefixLength = getCommonPrefixLength(deviceCharacters, targetCharacters);
    return deviceCharacters.length + targetCharacters.length - 2 * prefixLength;
}

export function hasTypedText({ text, deviceCharacters }) {
    return text !== '' || deviceCharacters.some((character) => character !== UNKNOWN_CHARACTER);
}

/** Returns what an edit inserted. An edit that keeps less than half of `oldText` counts as a replacement. */
export function getInsertedText(oldText, newText) {
    const [oldCharacters, newCharacters] = [Array.from(oldText), Array.from(newText)];
    const prefixLength = getCommonPrefixLength(oldCharacters, newCharacters);
    const suffixLength = getCommonPrefixLength(
        oldCharacters.slice(prefixLength).reverse(),
        newCharacters.slice(prefixLength).reverse(),
    );
    if (prefixLength + suffixLength < oldCharacters.length / 2) return newText;
    return newCharacters.slice(prefixLength, newCharacters.length - suffixLength).join('');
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
        if (getCommonPrefixLength(deviceCharacters, field.targetCharacters) < deviceCharacters.length) {
            yield getKeyPath('Backspace');
            deviceCharacters.pop();
        } else {
            deviceCharacters.push(field.targetCharacters[deviceCharacters.length]);
            yield getCharacterPath(deviceCharacters.at(-1));
        }
    }
    if (field.isSubmitted && !field.isStopped) yield getKeyPath('Enter');
}
