import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { APPS_TEXT, COMMON_TEXT } from '../constants/messages.js';
import { SPACING } from '../constants/theme.js';
import { useCatalogList } from '../hooks/useCatalogList.js';
import { useConnectionNotice } from '../hooks/useConnectionNotice.js';
import { useScrollProps } from '../hooks/useScrollProps.js';
import { getErrorMessage } from '../utils/errorMessages.js';
import { createNameFilter } from '../utils/nameFilter.js';
import Banner from './Banner.jsx';
import ConnectionBanner from './ConnectionBanner.jsx';
import EmptyState from './EmptyState.jsx';

/** The filtered, virtualized 'apps' or 'channels' list with its loading, empty, offline and error states. */
export default function CatalogList({ listName, query, header, renderEntry, ...listProps }) {
    const { entries, errorCode, refreshEntries } = useCatalogList(listName);
    const isDisabled = useConnectionNotice() !== null;
    const filterEntries = useMemo(() => createNameFilter(entries ?? []), [entries]);
    const matches = useMemo(() => filterEntries(query), [filterEntries, query]);

    function getEmptyState() {
        if (entries?.length) return { icon: SearchX, message: APPS_TEXT.formatNoMatch(query.trim()) };
        if (entries) return { icon: LayoutGrid, message: APPS_TEXT.empty[listName] };
        if (isDisabled || errorCode) return { icon: LayoutGrid, message: APPS_TEXT.notLoaded };
        return { message: COMMON_TEXT.loading };
    }

    const retryAction = { label: COMMON_TEXT.tryAgain, onPress: refreshEntries };
    const banner =
        isDisabled || errorCode === 'denied' ? (
            <ConnectionBanner fallbackNotice="denied" />
        ) : (
            errorCode && <Banner message={getErrorMessage(errorCode)} action={retryAction} />
        );

    return (
        <FlatList
            {...useScrollProps({ isTab: true, gap: 0 })}
            data={matches}
            renderItem={({ item }) => renderEntry(item, isDisabled)}
            windowSize={3}
            ListHeaderComponent={
                <View style={[styles.header, (header || banner) && styles.spaced]}>
                    {header}
                    {banner}
                </View>
            }
            ListEmptyComponent={<EmptyState {...getEmptyState()} />}
            {...listProps}
        />
    );
}

const styles = StyleSheet.create({
    header: { gap: SPACING.medium },
    spaced: { paddingBottom: SPACING.medium },
});
