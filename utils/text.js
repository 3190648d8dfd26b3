import { ValidationError } from './errors.js';

export function collapseWhitespace(text) {
    return text.replace(/\s+/g, ' ').trim();
}

/** Returns `text` with collapsed whitespace, or throws ValidationError `<field>Empty` or `<field>TooLong`. */
export function parseTextInput(text, { field, maxLength }) {
    const value = collapseWhitespace(text).normalize('NFC');
    const { length } = Array.from(value);
    if (length === 0) throw new ValidationError(`${field}Empty`, `${field} is empty`);
    if (length > maxLength) throw new ValidationError(`${field}TooLong`, `${field} length ${length} > ${maxLength}`);
    return value;
}

/** Splits `text` into code points, without control characters and lone surrogates, which a device cannot type. */
export function splitTypableCharacters(text) {
    return Array.from(text).filter((character) => !/^[\u0000-\u001f\u007f\ud800-\udfff]$/.test(character));
}

/** Encodes `text` injectively with `[A-Za-z0-9_]` only, for storage keys and file names. */
export function encodeIdentifier(text) {
    return text.replace(/[^A-Za-z0-9]/g, (character) => `_${character.charCodeAt(0).toString(16).padStart(4, '0')}`);
}

export function getInitials(name) {
    return name
        .split(' ', 2)
        .map((word) => Array.from(word)[0])
        .join('')
        .toUpperCase();
}

/** The base name of an app's icon file. An app update can change the icon, so the version is part of it. */
export function getIconKey({ appId, version }) {
    return `${encodeIdentifier(appId)}-${encodeIdentifier(version)}`;
}
