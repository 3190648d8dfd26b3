import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { Defs, RadialGradient, Rect, Stop, Svg } from 'react-native-svg';
import { COLORS, SIZES } from '../constants/theme.js';

export default function HeaderGlow() {
    const gradientId = useId();
    return (
        <View style={styles.glow} aria-hidden>
            <Svg width="100%" height="100%" viewBox="0 0 150 100" preserveAspectRatio="none">
                <Defs>
                    <RadialGradient id={gradientId} cx={75} cy={0} r={100} gradientUnits="userSpaceOnUse">
                        <Stop offset={0} stopColor={COLORS.glow} stopOpacity={0.37} />
                        <Stop offset={1} stopColor={COLORS.glow} stopOpacity={0} />
                    </RadialGradient>
                </Defs>
                <Rect width={150} height={100} fill={`url(#${gradientId})`} />
            </Svg>
        </View>
    );
}

const styles = StyleSheet.create({
    glow: { position: 'absolute', top: 0, left: 0, right: 0, height: SIZES.glowHeight, pointerEvents: 'none' },
});
