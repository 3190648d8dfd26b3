import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../constants/theme.js';
import { useLayout } from '../hooks/useLayout.js';
import { useServices } from '../hooks/useServices.js';
import AppTile from './AppTile.jsx';
import CatalogList from './CatalogList.jsx';

const INITIAL_ROW_COUNT = 5;

export default function AppGrid({ query, header, maxWidth = Infinity }) {
    const { icons } = useServices().catalog;
    const { tabWidth, gutter, columnCount } = useLayout();
    const tileWidth = (Math.min(tabWidth, maxWidth) - 2 * gutter + SPACING.medium) / columnCount - SPACING.medium;
    const prioritizeVisibleIcons = useCallback(
        ({ viewableItems }) => icons.prioritizeIcons(viewableItems.map(({ item }) => item)),
        [icons],
    );
    return (
        <CatalogList
            key={columnCount}
            listName="apps"
            query={query}
            header={header}
            numColumns={columnCount}
            columnWrapperStyle={styles.row}
            initialNumToRender={INITIAL_ROW_COUNT}
            keyExtractor={({ appId }) => appId}
            onViewableItemsChanged={prioritizeVisibleIcons}
            renderEntry={(app, isDisabled) => <AppTile app={app} maxWidth={tileWidth} isDisabled={isDisabled} />}
        />
    );
}

const styles = StyleSheet.create({
    row: { gap: SPACING.medium, paddingBottom: SPACING.large },
});
