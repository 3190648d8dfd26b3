import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import AppText from '../../../components/AppText.jsx';
import CloseButton from '../../../components/CloseButton.jsx';
import { COLORS, MOTION, RADII, SIZES, SPACING } from '../../../constants/theme.js';
import { useLayout } from '../../../hooks/useLayout.js';

const ANIMATION_CONFIG = { duration: MOTION.sheetDurationMs };

// The library's own background and handle have a slider role but no value, which misleads screen readers.
const SheetBackground = ({ style }) => <View style={[style, styles.background]} />;
const SheetHandle = () => <View style={styles.handle} />;

/** A bottom sheet in a Modal, which confines the focus and handles Android's back button. */
export default function Sheet({ title, onClose, children }) {
    const { topInset, bottomInset, gutter } = useLayout();
    return (
        <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
            <GestureHandlerRootView style={styles.backdrop}>
                <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
                <View style={styles.column}>
                    <BottomSheet
                        enablePanDownToClose
                        enableOverDrag={false}
                        overDragResistanceFactor={0}
                        accessible={false}
                        accessibilityRole={null}
                        accessibilityLabel={null}
                        topInset={topInset}
                        animationConfigs={ANIMATION_CONFIG}
                        backgroundComponent={SheetBackground}
                        handleComponent={SheetHandle}
                        onClose={onClose}
                    >
                        <BottomSheetScrollView>
                            <View style={[styles.content, { paddingHorizontal: gutter, paddingBottom: bottomInset }]}>
                                <View style={styles.header}>
                                    <AppText variant="heading" role="heading" style={styles.title}>
                                        {title}
                                    </AppText>
                                    <CloseButton onPress={onClose} />
                                </View>
                                {children}
                            </View>
                        </BottomSheetScrollView>
                    </BottomSheet>
                </View>
            </GestureHandlerRootView>
        </Modal>
    );
}

const styles = StyleSheet.create({
    backdrop: { flex: 1, alignItems: 'center', backgroundColor: COLORS.backdrop },
    column: { flex: 1, width: '100%', maxWidth: SIZES.remoteWidth, pointerEvents: 'box-none' },
    background: {
        borderTopLeftRadius: RADII.sheet,
        borderTopRightRadius: RADII.sheet,
        backgroundColor: COLORS.surface,
    },
    handle: {
        alignSelf: 'center',
        width: 36,
        height: 4,
        marginVertical: SPACING.small,
        borderRadius: RADII.pill,
        backgroundColor: COLORS.pressedFill,
    },
    content: { gap: SPACING.small },
    header: { flexDirection: 'row', alignItems: 'center', marginBottom: SPACING.tiny },
    title: { flex: 1 },
});
