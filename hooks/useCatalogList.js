import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useServices } from './useServices.js';

/** Returns the cached 'apps' or 'channels', and refreshes them when the screen opens or the device reconnects. */
export function useCatalogList(listName) {
    const { catalog, connection } = useServices();
    const { store, refreshEntries } = catalog[listName];
    const isReady = useStore(connection.store, (state) => state.status === 'connected' && state.commandGate === 'open');

    useFocusEffect(
        useCallback(() => {
            if (isReady) refreshEntries();
        }, [isReady, refreshEntries]),
    );

    return { ...useStore(store), refreshEntries };
}
