import { SWIPE_STEP_DISTANCE } from '../../../constants/limits.js';
import { LONG_PRESS_DURATION_MS } from '../../../constants/timeouts.js';

const MAX_TAP_DISTANCE = 12;
// Absorbs the rounding of touch coordinates to physical pixels.
const DISTANCE_TOLERANCE = 0.5;
const DIRECTION_KEYS = { x: ['Left', 'Right'], y: ['Up', 'Down'] };

/** Recognizes the touchpad's four gestures from `{ x, y, pointerCount }` events and calls `onKey(key)`. */
export function createTouchpadRecognizer(onKey) {
    // `kind` is 'tap' until the touch becomes a 'swipe' or is 'finished' by a long press.
    let gesture = null;

    function beginTouch({ x, y, pointerCount }) {
        gesture ??= { kind: 'tap', anchor: { x, y }, timer: setTimeout(handleLongPress, LONG_PRESS_DURATION_MS) };
        gesture.isMultiTouch ||= pointerCount > 1;
    }

    function handleLongPress() {
        if (gesture.kind !== 'tap') return;
        gesture.kind = 'finished';
        if (!gesture.isMultiTouch) onKey('Info');
    }

    function moveTouch({ x, y }) {
        if (!gesture || gesture.isMultiTouch || gesture.kind === 'finished') return;
        const offset = { x: x - gesture.anchor.x, y: y - gesture.anchor.y };
        const axis = Math.abs(offset.x) >= Math.abs(offset.y) ? 'x' : 'y';
        const distance = Math.abs(offset[axis]);
        const stepCount = Math.floor((distance + DISTANCE_TOLERANCE) / SWIPE_STEP_DISTANCE);
        if (distance > MAX_TAP_DISTANCE) gesture.kind = 'swipe';
        if (stepCount === 0) return;
        // Drift along the other axis is discarded, so a slanted swipe sends one direction only.
        gesture.anchor = {
            x,
            y,
            [axis]: gesture.anchor[axis] + Math.sign(offset[axis]) * stepCount * SWIPE_STEP_DISTANCE,
        };
        for (let stepIndex = 0; stepIndex < stepCount; stepIndex++)
            onKey(DIRECTION_KEYS[axis][offset[axis] > 0 ? 1 : 0]);
    }

    function endTouch(position) {
        moveTouch(position);
        if (gesture?.kind === 'tap') onKey(gesture.isMultiTouch ? 'Back' : 'Select');
        cancelTouch();
    }

    function cancelTouch() {
        clearTimeout(gesture?.timer);
        gesture = null;
    }

    return { beginTouch, moveTouch, endTouch, cancelTouch };
}
