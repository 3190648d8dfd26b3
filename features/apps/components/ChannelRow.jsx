import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText.jsx';
import Tappable from '../../../components/Tappable.jsx';
import { CARD_STYLE, OPACITY, SPACING } from '../../../constants/theme.js';
import { useServices } from '../../../hooks/useServices.js';

export default memo(function ChannelRow({ channel: { number, name }, isDisabled }) {
    const { commands } = useServices();

    function tuneChannel() {
        commands.tuneChannel(number);
        router.navigate('/remote');
    }

    return (
        <Tappable
            aria-label={`${number} ${name}`}
            disabled={isDisabled}
            onPress={tuneChannel}
            style={[styles.row, isDisabled && styles.disabled]}
        >
            <AppText variant="strong" color="accentText" numberOfLines={1} style={styles.number}>
                {number}
            </AppText>
            <AppText numberOfLines={1} style={styles.name}>
                {name}
            </AppText>
        </Tappable>
    );
});

const styles = StyleSheet.create({
    row: {
        ...CARD_STYLE,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.medium,
        marginBottom: SPACING.small,
        padding: SPACING.large,
    },
    disabled: { opacity: OPACITY.disabled },
    number: { minWidth: 48, maxWidth: '50%' },
    name: { flex: 1 },
});
