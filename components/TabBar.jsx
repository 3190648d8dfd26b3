import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Monitor from 'lucide-react-native/icons/monitor';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import { StyleSheet, View } from 'react-native';
import { TAB_TEXT } from '../constants/messages.js';
import { COLORS, RADII, SIZES, SPACING } from '../constants/theme.js';
import { useLayout } from '../hooks/useLayout.js';
import AppText from './AppText.jsx';
import Icon from './Icon.jsx';
import Tappable from './Tappable.jsx';

const TAB_ICONS = { remote: Monitor, apps: LayoutGrid, search: Search, settings: Settings };

/** A floating pill on phones and a sidebar on tablets. */
export default function TabBar({ state, navigation }) {
    const { isTablet, tabWidth, gutter, topInset, bottomInset } = useLayout();
    const pillFrame = { bottom: bottomInset, width: Math.min(tabWidth, SIZES.remoteWidth) - 2 * gutter };
    return (
        <View role="tablist" style={isTablet ? [styles.sidebar, { paddingTop: topInset }] : [styles.pill, pillFrame]}>
            {state.routes.map(({ key, name }, index) => {
                const isSelected = index === state.index;
                const color = isSelected ? 'accentText' : 'secondaryText';
                return (
                    <Tappable
                        key={key}
                        role="tab"
                        aria-selected={isSelected}
                        onPress={() => navigation.navigate(name)}
                        style={[
                            styles.tab,
                            isTablet ? styles.sidebarTab : styles.pillTab,
                            isSelected && styles.selected,
                        ]}
                    >
                        <Icon glyph={TAB_ICONS[name]} size={SIZES.keyIcon} color={isSelected ? color : 'text'} />
                        <AppText variant="iconLabel" color={color}>
                            {TAB_TEXT[name]}
                        </AppText>
                    </Tappable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    pill: {
        position: 'absolute',
        alignSelf: 'center',
        flexDirection: 'row',
        height: SIZES.tabBarHeight,
        padding: SPACING.tiny,
        borderRadius: RADII.pill,
        borderWidth: 1,
        borderColor: COLORS.border,
        backgroundColor: COLORS.tabBar,
    },
    sidebar: {
        width: SIZES.sidebarWidth,
        gap: SPACING.small,
        paddingHorizontal: 6,
        borderRightWidth: 1,
        borderColor: COLORS.border,
        backgroundColor: COLORS.tabBar,
    },
    tab: { alignItems: 'center', justifyContent: 'center', gap: 2 },
    pillTab: { flex: 1, borderRadius: RADII.pill },
    sidebarTab: { paddingVertical: SPACING.medium, borderRadius: RADII.card },
    selected: { backgroundColor: COLORS.selectedFill },
});
