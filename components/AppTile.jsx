import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { OPACITY, SPACING } from '../constants/theme.js';
import { useIsActiveApp } from '../hooks/useIsActiveApp.js';
import { useServices } from '../hooks/useServices.js';
import ActiveBadge from './ActiveBadge.jsx';
import AppIcon from './AppIcon.jsx';
import AppText from './AppText.jsx';
import Tappable from './Tappable.jsx';

export default memo(function AppTile({ app, maxWidth, isDisabled }) {
    const { commands } = useServices();
    const isActive = useIsActiveApp(app.appId) && !isDisabled;

    function launchApp() {
        commands.launchApp(app.appId);
        router.navigate('/remote');
    }

    return (
        <Tappable
            aria-label={app.name}
            isSelected={isActive}
            disabled={isDisabled}
            onPress={launchApp}
            style={[styles.tile, { maxWidth }]}
        >
            <AppIcon app={app} style={[styles.icon, isDisabled && styles.disabled]} />
            <AppText
                variant="control"
                color={isDisabled ? 'secondaryText' : 'text'}
                numberOfLines={1}
                style={styles.name}
            >
                {app.name}
            </AppText>
            {isActive && <ActiveBadge style={styles.badge} />}
        </Tappable>
    );
});

const styles = StyleSheet.create({
    tile: { flex: 1 },
    icon: { aspectRatio: 4 / 3 },
    disabled: { opacity: OPACITY.disabled },
    name: { marginTop: 6 },
    badge: { position: 'absolute', top: SPACING.small, left: SPACING.small },
});
