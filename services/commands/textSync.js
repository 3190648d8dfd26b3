import { createStore } from 'zustand/vanilla';
import { MAX_TEXT_LENGTH } from '../../constants/limits.js';
import { splitTypableCharacters } from '../../utils/text.js';
import {
    addUnknownCharacter,
    countRemainingRequests,
    createRetypedField,
    createTextField,
    generateFieldPaths,
    getInsertedText,
    hasTypedText,
} from './textField.js';

const PROGRESS_MIN_REQUEST_COUNT = 12;
// Progress moves in steps of 5%, because a render between two requests delays the second.
const PROGRESS_STEP_COUNT = 20;

/**
 * Keeps the device's text field equal to the phone's. `errorCode` is 'textTooLong' or 'textInterrupted' while nothing
 * is being sent, and `progress` is a fraction during a long send.
 */
export function createTextSync({ commandQueue, connection, feedback, analytics }) {
    const store = createStore(() => ({ text: '', isBuffered: false, errorCode: null, progress: null }));
    const queuedFields = new Set();
    // The fields entered since the screen opened; only one of these is shown again after a failure.
    const sessionFields = new Set();
    let field = createTextField();

    const isAwaitingEnter = () => field.isSubmitted && !field.isStopped;
    const isTooLong = () => splitTypableCharacters(field.text).length > MAX_TEXT_LENGTH;

    function showField(nextField) {
        field = nextField;
        sessionFields.add(field);
        const errorCode = (isTooLong() && 'textTooLong') || (field.isStopped && 'textInterrupted') || null;
        store.setState({ text: field.text, errorCode });
    }

    /** Stops all queued text, since text after a failure would go into the wrong field, and shows the earliest. */
    function stopSending() {
        const stoppedFields = [...queuedFields];
        stoppedFields.forEach((stoppedField) => (stoppedField.isStopped = true));
        queuedFields.clear();
        store.setState({ progress: null });
        const restoredField = stoppedFields.find(
            (candidate) => sessionFields.has(candidate) && hasTypedText(candidate),
        );
        showField(restoredField ?? (stoppedFields.includes(field) ? createTextField() : field));
    }

    function* generatePaths(sentField) {
        let sentCount = 0;
        for (const path of generateFieldPaths(sentField)) {
            yield path;
            const totalCount = ++sentCount + countRemainingRequests(sentField);
            if (totalCount < PROGRESS_MIN_REQUEST_COUNT || sentField.isStopped) continue;
            store.setState({
                progress: Math.floor((PROGRESS_STEP_COUNT * sentCount) / totalCount) / PROGRESS_STEP_COUNT,
            });
        }
        queuedFields.delete(sentField);
        store.setState({ progress: null });
        if (sentField === field && isAwaitingEnter()) showField(createTextField());
    }

    function sendField(sentField) {
        function handleResult(error) {
            if (!error || sentField.isStopped) return;
            stopSending();
            // The Keyboard screen shows its own message for a field that it displays.
            if (sentField === field) feedback.playHaptic('error');
            else feedback.reportCommandResult(error);
        }
        sentField.targetCharacters = splitTypableCharacters(sentField.text);
        const hasWork = sentField.isSubmitted || countRemainingRequests(sentField) > 0;
        if (!hasWork || queuedFields.has(sentField)) return;
        queuedFields.add(sentField);
        commandQueue.enqueueItem({ kind: 'text', paths: generatePaths(sentField), onSettled: handleResult });
    }

    function synchronizeField({ isForced = false } = {}) {
        const { isBuffered, errorCode } = store.getState();
        if (errorCode === null && (isForced || !isBuffered)) sendField(field);
    }

    function setText(text) {
        if (isAwaitingEnter()) {
            // Submitted text stays visible until its Enter is accepted. Text typed meanwhile starts the next field.
            showField(createTextField(getInsertedText(field.text, text)));
        } else if (!field.isSubmitted || field.text === '' || !text.startsWith(field.text)) {
            // Text appended after a failed submit is meant for the next field, often a password, and is ignored.
            showField(Object.assign(field, { text, isSubmitted: false }));
        }
        synchronizeField();
    }

    function deleteCharacter() {
        if (field.text !== '') return setText(Array.from(field.text).slice(0, -1).join(''));
        if (isAwaitingEnter()) showField(createTextField());
        if (!field.isStopped) addUnknownCharacter(field);
        synchronizeField({ isForced: true });
    }

    function submitText() {
        const { isBuffered, errorCode } = store.getState();
        // A second submit of text that is still being sent would submit the next field empty.
        if (isAwaitingEnter() && field.text !== '') return;
        if (isAwaitingEnter()) showField(createTextField());
        field.isSubmitted = !isTooLong();
        if (errorCode !== null) return feedback.playHaptic('error');
        analytics.track('text_submitted', { mode: isBuffered ? 'buffered' : 'live' });
        sendField(field);
    }

    function setBuffered(isBuffered) {
        store.setState({ isBuffered });
        synchronizeField();
    }

    function retypeText() {
        showField(createRetypedField(field));
        synchronizeField({ isForced: true });
    }

    /** Empties the phone's field. Text that is already queued is still delivered. */
    function resetField() {
        sessionFields.clear();
        showField(createTextField());
    }

    connection.onDeviceChange(() => {
        stopSending();
        resetField();
    });
    resetField();

    return {
        store,
        setText,
        deleteCharacter,
        submitText,
        setBuffered,
        retypeText,
        stopSending,
        resetField,
        /** Types `text` on the device without involving the Keyboard screen's field. */
        typeText: (text) => sendField(createTextField(text)),
    };
}
