import { useRef, useState } from 'react';
import { KeyboardAvoidingView, Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { COMMON_TEXT } from '../constants/messages.js';
import { COLORS, RADII, SIZES, SPACING } from '../constants/theme.js';
import { useLayout } from '../hooks/useLayout.js';
import { captureAppError } from '../utils/errors.js';
import AppText from './AppText.jsx';
import Button from './Button.jsx';
import ButtonRow from './ButtonRow.jsx';
import TextField from './TextField.jsx';

const ANDROID_FOCUS_DELAY_MS = 100;

/** A dialog with one field. If `onSubmit(text)` rejects with an AppError, the text stays and the cause is shown. */
export default function TextPrompt({
    title,
    hint,
    initialText = '',
    submitLabel,
    busyLabel = submitLabel,
    onSubmit,
    onClose,
    ...fieldProps
}) {
    const { topInset, gutter } = useLayout();
    const inputRef = useRef(null);
    const [text, setText] = useState(initialText);
    const [{ isBusy, errorCode }, setSubmission] = useState({});

    // Android shows no keyboard for a field that is focused before its dialog is.
    function focusField() {
        if (Platform.OS === 'android') setTimeout(() => inputRef.current?.focus(), ANDROID_FOCUS_DELAY_MS);
    }

    async function submitText() {
        if (isBusy) return;
        setSubmission({ isBusy: true });
        const { error } = await captureAppError(onSubmit(text));
        setSubmission({ errorCode: error?.code });
    }

    return (
        <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onClose} onShow={focusField}>
            <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
                <ScrollView
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={[styles.scroll, { padding: gutter, paddingTop: topInset }]}
                >
                    <View style={styles.dialog}>
                        <AppText variant="heading" role="heading">
                            {title}
                        </AppText>
                        {hint && <AppText color="secondaryText">{hint}</AppText>}
                        <AppText variant="control" aria-hidden>
                            {fieldProps.label}
                        </AppText>
                        <TextField
                            ref={inputRef}
                            autoFocus={Platform.OS !== 'android'}
                            value={text}
                            errorCode={errorCode}
                            blurOnSubmit={false}
                            onChangeText={setText}
                            onSubmitEditing={submitText}
                            {...fieldProps}
                        />
                        <ButtonRow>
                            <Button label={COMMON_TEXT.cancel} onPress={onClose} />
                            <Button label={isBusy ? busyLabel : submitLabel} isPrimary onPress={submitText} />
                        </ButtonRow>
                    </View>
                </ScrollView>
            </KeyboardAvoidingView>
        </Modal>
    );
}

const styles = StyleSheet.create({
    backdrop: { flex: 1, backgroundColor: COLORS.backdrop },
    scroll: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
    dialog: {
        width: '100%',
        maxWidth: SIZES.dialogWidth,
        gap: SPACING.medium,
        padding: SPACING.gutter,
        borderRadius: RADII.sheet,
        backgroundColor: COLORS.raisedSurface,
    },
});
