import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme.js';
import { useLayout } from '../hooks/useLayout.js';
import { useSelectedDevice } from '../hooks/useSelectedDevice.js';
import AppText from './AppText.jsx';
import ConnectionStatus from './ConnectionStatus.jsx';

/** Without a `subtitle`, the line above the title shows the connection. `children` are the header's buttons. */
export default function ScreenHeader({ title, subtitle, children }) {
    const { gutter, isCompact } = useLayout();
    const device = useSelectedDevice();
    return (
        <View style={[styles.header, { paddingHorizontal: gutter }]}>
            <View style={styles.titles}>
                {subtitle ? (
                    <AppText variant="caption" color="secondaryText" numberOfLines={2}>
                        {subtitle}
                    </AppText>
                ) : (
                    <ConnectionStatus detail={device?.name} />
                )}
                <AppText variant={isCompact ? 'title' : 'largeTitle'} role="heading">
                    {title}
                </AppText>
            </View>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small, paddingBottom: SPACING.medium },
    titles: { flex: 1 },
});
