import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useServices } from '../../../hooks/useServices.js';
import { ValidationError } from '../../../utils/errors.js';

/** The Search screen's state. `target` is 'device' or 'installed'; `isSent` is true after a search on the device. */
export function useSearch() {
    const { recentSearches, commands, textSync } = useServices();
    const [query, setQuery] = useState('');
    const [target, setTarget] = useState('device');
    const [errorCode, setErrorCode] = useState(null);
    const [isSent, setIsSent] = useState(false);

    function changeQuery(text) {
        setQuery(text);
        setErrorCode(null);
        if (text === '') setIsSent(false);
    }

    /** Stores `text` as a recent search and passes its keyword to `onValid`, or shows why it is invalid. */
    function submitQuery(text, onValid) {
        changeQuery(text);
        try {
            onValid(recentSearches.addSearch(text));
            Keyboard.dismiss();
        } catch (error) {
            if (!(error instanceof ValidationError)) throw error;
            setErrorCode(error.code);
        }
    }

    function runSearch(nextTarget, text = query) {
        setTarget(nextTarget);
        submitQuery(text, (keyword) => {
            setIsSent(nextTarget === 'device');
            if (nextTarget === 'device') commands.searchOnDevice(keyword);
        });
    }

    const typeOnDevice = () => submitQuery(query, textSync.typeText);

    return { query, target, errorCode, isSent, changeQuery, runSearch, typeOnDevice };
}
