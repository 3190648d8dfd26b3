import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import AppText from '../../../components/AppText.jsx';
import Icon from '../../../components/Icon.jsx';
import IconButton from '../../../components/IconButton.jsx';
import SectionTitle from '../../../components/SectionTitle.jsx';
import Tappable from '../../../components/Tappable.jsx';
import { SEARCH_TEXT } from '../../../constants/messages.js';
import { SPACING } from '../../../constants/theme.js';
import { useServices } from '../../../hooks/useServices.js';

export default function RecentSearches({ onSelect }) {
    const { recentSearches } = useServices();
    const { searches } = useStore(recentSearches.store);
    return (
        <View style={styles.list}>
            <SectionTitle>{SEARCH_TEXT.recent}</SectionTitle>
            {searches.length === 0 && <AppText color="secondaryText">{SEARCH_TEXT.noRecent}</AppText>}
            {searches.map(({ id, text }) => (
                <View key={id} style={styles.row}>
                    <Tappable onPress={() => onSelect(text)} style={[styles.row, styles.flexible]}>
                        <Icon glyph={Clock} size={18} color="secondaryText" />
                        <AppText numberOfLines={1} style={styles.flexible}>
                            {text}
                        </AppText>
                    </Tappable>
                    <IconButton
                        label={SEARCH_TEXT.formatDelete(text)}
                        icon={X}
                        onPress={() => recentSearches.removeSearch(id)}
                    />
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    list: { gap: SPACING.tiny },
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.medium },
    flexible: { flex: 1 },
});
