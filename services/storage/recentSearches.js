import { createStore } from 'zustand/vanilla';
import { MAX_QUERY_LENGTH, MAX_RECENT_SEARCH_COUNT } from '../../constants/limits.js';
import { parseTextInput } from '../../utils/text.js';
import { parseStoredSearches } from './schemas.js';

const RECORD_NAME = 'searches';

export function createRecentSearches({ recordStorage }) {
    const store = createStore(() => ({ searches: [] }));
    const getOtherSearches = (searchId) => store.getState().searches.filter(({ id }) => id !== searchId);

    async function loadSearches() {
        store.setState({ searches: (await recordStorage.readRecord(RECORD_NAME, parseStoredSearches)) ?? [] });
    }

    function saveSearches(searches) {
        store.setState({ searches });
        recordStorage.writeRecord(RECORD_NAME, searches);
    }

    /** Stores `query` as the newest search and returns its normalized text. Throws ValidationError. */
    function addSearch(query) {
        const text = parseTextInput(query, { field: 'query', maxLength: MAX_QUERY_LENGTH });
        const search = { id: text.toLowerCase(), text, createdAt: new Date().toISOString() };
        saveSearches([search, ...getOtherSearches(search.id)].slice(0, MAX_RECENT_SEARCH_COUNT));
        return text;
    }

    return {
        store,
        loadSearches,
        addSearch,
        removeSearch: (searchId) => saveSearches(getOtherSearches(searchId)),
        resetState: () => store.setState({ searches: [] }),
    };
}
