import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

/** Runs in the page. Lists visible controls under 44x44 and visible text or controls that leave the window's width. */
function findLayoutDefects() {
    const CONTROL_SELECTOR = '[role=button], [role=tab], [role=switch], input';
    return [...document.querySelectorAll(`${CONTROL_SELECTOR}, [dir=auto]`)]
        .filter((element) => element.checkVisibility({ visibilityProperty: true }))
        .flatMap((element) => {
            const { left, right, width, height } = element.getBoundingClientRect();
            const isTooSmall = element.matches(CONTROL_SELECTOR) && Math.round(Math.min(width, height)) < 44;
            const isOutside = !element.closest('[aria-hidden=true]') && (left < -1 || right > window.innerWidth + 1);
            const name = element.ariaLabel ?? element.textContent;
            return isTooSmall || isOutside ? [`${name}: ${width}x${height} at x=${left}`] : [];
        });
}

/** Saves a screenshot, then asserts the layout rules and that axe has no serious or critical finding. */
export async function auditScreen(page, screenshotPath) {
    await page.evaluate(() => {
        const isFinite = (animation) => animation.effect.getTiming().iterations !== Infinity;
        return Promise.allSettled(
            document
                .getAnimations()
                .filter(isFinite)
                .map(({ finished }) => finished),
        );
    });
    await page.screenshot({ path: screenshotPath });
    expect.soft(await page.evaluate(findLayoutDefects), screenshotPath).toEqual([]);
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    const findings = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '')}`));
    expect.soft(findings, screenshotPath).toEqual([]);
}
