const MOVE_STEP_COUNT = 12;

export async function getCenter(locator) {
    const { x, y, width, height } = await locator.boundingBox();
    return { x: x + width / 2, y: y + height / 2 };
}

/** Holds, swipes and multi-touch, which Playwright's own touchscreen lacks. */
export async function createTouchscreen(page) {
    const session = await page.context().newCDPSession(page);
    const dispatchTouch = (type, points) =>
        session.send('Input.dispatchTouchEvent', { type, touchPoints: points.map((point, id) => ({ id, ...point })) });

    async function swipeFrom(locator, { x: distanceX = 0, y: distanceY = 0 }) {
        const { x, y } = await getCenter(locator);
        await dispatchTouch('touchStart', [{ x, y }]);
        for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
            const fraction = step / MOVE_STEP_COUNT;
            await dispatchTouch('touchMove', [{ x: x + distanceX * fraction, y: y + distanceY * fraction }]);
        }
        await dispatchTouch('touchEnd', []);
    }

    return {
        startTouch: (...points) => dispatchTouch('touchStart', points),
        endTouch: () => dispatchTouch('touchEnd', []),
        cancelTouch: () => dispatchTouch('touchCancel', []),
        swipeFrom,
    };
}
