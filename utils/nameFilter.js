// A period between digits is kept, so that channel 7.1 differs from channel 71.
const IGNORED_CHARACTERS_PATTERN = /[\u0300-\u036f\s'‘’"“”:!?–—-]|\.(?!\d)/g;

function normalizeForSearch(text) {
    return text
        .normalize('NFKD')
        .toLowerCase()
        .replace(/(\d)[,-](?=\d)/g, '$1.')
        .replace(IGNORED_CHARACTERS_PATTERN, '');
}

/** Indexes apps or channels once and returns a filter that ignores case, accents, spaces and punctuation. */
export function createNameFilter(entries) {
    const searchKeys = entries.map(({ number = '', name }) => normalizeForSearch(`${number} ${name}`));
    return (query) => {
        const normalizedQuery = normalizeForSearch(query);
        return normalizedQuery ? entries.filter((_, index) => searchKeys[index].includes(normalizedQuery)) : entries;
    };
}
