import { SWIPE_STEP_DISTANCE } from '../../../constants/limits.js';

// Absorbs the rounding of touch coordinates to physical pixels.
const DISTANCE_TOLERANCE = 0.5;

/** Calls `onStep(key)` for each SWIPE_STEP_DISTANCE of travel along the dominant axis. */
export function createSwipeTracker(onStep) {
    const anchor = { x: 0, y: 0 };

    // Absolute coordinates, because a pan's translation omits the distance moved before it activates.
    function beginSwipe({ absoluteX, absoluteY }) {
        Object.assign(anchor, { x: absoluteX, y: absoluteY });
    }

    function updateSwipe({ absoluteX, absoluteY }) {
        const position = { x: absoluteX, y: absoluteY };
        const axis = Math.abs(position.x - anchor.x) >= Math.abs(position.y - anchor.y) ? 'x' : 'y';
        const distance = position[axis] - anchor[axis];
        const stepCount = Math.floor((Math.abs(distance) + DISTANCE_TOLERANCE) / SWIPE_STEP_DISTANCE);
        if (stepCount === 0) return;
        // Drift along the other axis is discarded, so a slanted swipe sends one direction only.
        Object.assign(anchor, position, {
            [axis]: anchor[axis] + Math.sign(distance) * stepCount * SWIPE_STEP_DISTANCE,
        });
        const key = { x: ['Left', 'Right'], y: ['Up', 'Down'] }[axis][distance > 0 ? 1 : 0];
        for (let stepIndex = 0; stepIndex < stepCount; stepIndex++) onStep(key);
    }

    return { beginSwipe, updateSwipe };
}
