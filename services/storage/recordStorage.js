import { AppError } from '../../utils/errors.js';
import { createSerialExecutor } from '../../utils/serialExecutor.js';

const FORMAT_VERSION = 1;
const KEY_PREFIX = 'sofazap:';

/**
 * Versioned JSON records on a key-value store, one key per record. Operations run in call order and never reject:
 * failures go to `onError(errorCode)`.
 */
export function createRecordStorage({ keyValueStorage, onError }) {
    // A key is writable once its stored value is known, so a failed read cannot lead to an overwrite.
    const writableKeys = new Set();
    const runSerially = createSerialExecutor();

    function enqueueOperation(errorCode, runOperation) {
        return runSerially(runOperation).catch((error) => {
            onError(error instanceof AppError ? error.code : errorCode);
            return null;
        });
    }

    async function listKeys(namePrefix) {
        return (await keyValueStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX + namePrefix));
    }

    /** Resolves to `parseData(data)`, to undefined if the record is absent, or to null if it is unreadable. */
    function readRecord(name, parseData) {
        const key = KEY_PREFIX + name;
        return enqueueOperation('storageRead', async () => {
            const text = await keyValueStorage.getItem(key);
            writableKeys.add(key);
            if (text === null) return undefined;
            const { version, data } = JSON.parse(text);
            // A corrupt record may be replaced; one from a later release must survive a downgrade.
            if (version > FORMAT_VERSION) writableKeys.delete(key);
            if (version !== FORMAT_VERSION) throw new Error(`Unsupported format version ${version}`);
            return parseData(data);
        });
    }

    /** Resolves to every readable record whose name starts with `namePrefix`. */
    async function readRecords(namePrefix, parseData) {
        const keys = (await enqueueOperation('storageRead', () => listKeys(namePrefix))) ?? [];
        const records = await Promise.all(keys.map((key) => readRecord(key.slice(KEY_PREFIX.length), parseData)));
        return records.filter(Boolean);
    }

    function writeRecord(name, data) {
        const key = KEY_PREFIX + name;
        return enqueueOperation('storageWrite', async () => {
            if (!writableKeys.has(key) && (await keyValueStorage.getItem(key)) !== null) {
                throw new AppError('storageRead', 'Refusing to overwrite a record that was not read');
            }
            writableKeys.add(key);
            await keyValueStorage.setItem(key, JSON.stringify({ version: FORMAT_VERSION, data }));
        });
    }

    return {
        readRecord,
        readRecords,
        writeRecord,
        deleteRecord: (name) => enqueueOperation('storageWrite', () => keyValueStorage.removeItem(KEY_PREFIX + name)),
        deleteAllRecords: () =>
            enqueueOperation('storageWrite', async () => {
                for (const key of await listKeys('')) await keyValueStorage.removeItem(key);
            }),
    };
}
