import { StyleSheet, View } from 'react-native';
import ConnectionBanner from '../../../components/ConnectionBanner.jsx';
import SegmentedControl from '../../../components/SegmentedControl.jsx';
import { CONNECTION_TEXT, REMOTE_TEXT } from '../../../constants/messages.js';
import { SPACING } from '../../../constants/theme.js';
import { useConnectionNotice } from '../../../hooks/useConnectionNotice.js';
import { useLayout } from '../../../hooks/useLayout.js';
import AppShortcuts from './AppShortcuts.jsx';

// The width at which the denied banner's menu path fits the toolbar's height, at the default text size.
const MIN_DETAIL_WIDTH = 375;

/** The mode toggle and the shortcuts. A banner replaces them, so the keys stay in position. */
export default function RemoteToolbar({ metrics, device, mode, onModeChange }) {
    const { tabWidth, fontScale } = useLayout();
    const notice = useConnectionNotice();
    const hasDetail = notice === 'denied' && metrics.hasShortcuts && tabWidth >= MIN_DETAIL_WIDTH && fontScale <= 1;
    const hasToggle = !notice || (metrics.hasShortcuts && !hasDetail && fontScale <= 1);
    return (
        <View style={[styles.toolbar, { minHeight: metrics.toolbarHeight }]}>
            {hasToggle && <SegmentedControl labels={REMOTE_TEXT.modes} value={mode} onChange={onModeChange} />}
            <ConnectionBanner
                {...(!hasDetail && { detail: null })}
                {...(notice === 'unreachable' && device.supportsPowerOn && { message: CONNECTION_TEXT.reconnectingTv })}
            />
            {!notice && metrics.hasShortcuts && <AppShortcuts recentAppIds={device.recentAppIds} />}
        </View>
    );
}

const styles = StyleSheet.create({
    toolbar: { gap: SPACING.small },
});
