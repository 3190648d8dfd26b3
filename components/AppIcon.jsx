import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { COLORS, RADII } from '../constants/theme.js';
import { useServices } from '../hooks/useServices.js';
import { getIconKey, getInitials } from '../utils/text.js';
import AppText from './AppText.jsx';

/** An app's cached icon, or its initials until there is one. */
export default function AppIcon({ app, style }) {
    const uri = useStore(useServices().catalog.icons.store, ({ iconUris }) => iconUris[getIconKey(app)]);
    const [failedUri, setFailedUri] = useState(null);
    return (
        <View style={[styles.frame, style]} aria-hidden>
            {uri && uri !== failedUri ? (
                <Image
                    source={uri}
                    accessibilityLabel=""
                    cachePolicy="memory"
                    onError={() => setFailedUri(uri)}
                    style={StyleSheet.absoluteFill}
                />
            ) : (
                <AppText variant="keyLabel" color="accentText">
                    {getInitials(app.name)}
                </AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    frame: {
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
        borderRadius: RADII.button,
        backgroundColor: COLORS.raisedSurface,
    },
});
