import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import AppIcon from '../../../components/AppIcon.jsx';
import AppText from '../../../components/AppText.jsx';
import Tappable from '../../../components/Tappable.jsx';
import { MAX_RECENT_APP_COUNT } from '../../../constants/limits.js';
import { REMOTE_TEXT } from '../../../constants/messages.js';
import { COLORS, RADII, SPACING } from '../../../constants/theme.js';
import { useServices } from '../../../hooks/useServices.js';
import { SHORTCUTS_HEIGHT } from '../utils/remoteMetrics.js';

/** The most recently launched apps in the device's own order, so that using one never moves any. */
export default function AppShortcuts({ recentAppIds }) {
    const { catalog, commands } = useServices();
    const entries = useStore(catalog.apps.store, (state) => state.entries);
    const apps = entries?.filter(({ appId }) => recentAppIds.includes(appId)) ?? [];
    return (
        <View style={styles.row}>
            {apps.map((app) => (
                <Tappable
                    key={app.appId}
                    aria-label={app.name}
                    onPress={() => commands.launchApp(app.appId)}
                    style={styles.slot}
                >
                    <AppIcon app={app} style={styles.slot} />
                </Tappable>
            ))}
            {apps.length === 0 ? (
                <View style={[styles.slot, styles.emptySlot]}>
                    <AppText variant="iconLabel" color="secondaryText">
                        {REMOTE_TEXT.shortcutsHint}
                    </AppText>
                </View>
            ) : (
                Array.from({ length: MAX_RECENT_APP_COUNT - apps.length }, (_, index) => (
                    <View key={index} style={[styles.slot, styles.emptySlot]} />
                ))
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: SPACING.small, height: SHORTCUTS_HEIGHT },
    slot: { flex: 1 },
    emptySlot: {
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADII.button,
        borderWidth: 1,
        borderStyle: 'dashed',
        borderColor: COLORS.activeFill,
    },
});
