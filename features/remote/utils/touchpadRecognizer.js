import { SWIPE_STEP_DISTANCE } from '../../../constants/limits.js';
import { LONG_PRESS_DURATION_MS } from '../../../constants/timeouts.js';

const MAX_TAP_DISTANCE = 12;
// Absorbs the rounding of touch coordinates to physical pixels.
const DISTANCE_TOLERANCE = 0.5;
const DIRECTION_KEYS = { x: ['Left', 'Right'], y: ['Up', 'Down'] };

/** Recognizes the touchpad's four gestures from each event's `changedTouches` and calls `onKey(key)`. */
export function createTouchpadRecognizer(onKey) {
    // `kind` is 'tap' until the touch becomes a 'swipe' or is 'finished' by a long press.
    let gesture = null;

    const startPoints = new Map();

    function beginTouch(touches) {
        touches.forEach(({ identifier, pageX, pageY }) => startPoints.set(identifier, { x: pageX, y: pageY }));
        gesture ??= {
            kind: 'tap',
            anchor: startPoints.get(touches[0].identifier),
            timer: setTimeout(handleLongPress, LONG_PRESS_DURATION_MS),
        };
    }

    function handleLongPress() {
        if (gesture.kind !== 'tap') return;
        gesture.kind = 'finished';
        if (startPoints.size === 1) onKey('Info');
    }

    function moveTouch(touches) {
        for (const { identifier, pageX: x, pageY: y } of touches) {
            // A finger that was already resting elsewhere on the screen has no start point.
            const startPoint = startPoints.get(identifier);
            if (!startPoint || gesture.kind === 'finished') continue;
            if (Math.hypot(x - startPoint.x, y - startPoint.y) > MAX_TAP_DISTANCE) gesture.kind = 'swipe';
            if (startPoints.size === 1) sendSwipeSteps(x, y);
        }
    }

    function sendSwipeSteps(x, y) {
        const offset = { x: x - gesture.anchor.x, y: y - gesture.anchor.y };
        const axis = Math.abs(offset.x) >= Math.abs(offset.y) ? 'x' : 'y';

        const stepCount = Math.floor((Math.abs(offset[axis]) + DISTANCE_TOLERANCE) / SWIPE_STEP_DISTANCE);

        if (stepCount === 0) return;
        // Drift along the other axis is discarded, so a slanted swipe sends one direction only.
        gesture.anchor = {
            x,
            y,
            [axis]: gesture.anchor[axis] + Math.sign(offset[axis]) * stepCount * SWIPE_STEP_DISTANCE,
        };
        for (let stepIndex = 0; stepIndex < stepCount; stepIndex++) {
            onKey(DIRECTION_KEYS[axis][offset[axis] > 0 ? 1 : 0]);
        }
    }

    function endTouch(touches) {
        moveTouch(touches);
        if (gesture?.kind === 'tap') onKey(startPoints.size > 1 ? 'Back' : 'Select');
        cancelTouch();
    }

    function cancelTouch() {
        clearTimeout(gesture?.timer);
        startPoints.clear();
        gesture = null;
    }

    return { beginTouch, moveTouch, endTouch, cancelTouch };
}
