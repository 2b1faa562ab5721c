import AxeBuilder from '@axe-core/playwright';

// Runs in the page.
function findLayoutFaults(leastTargetPoints) {
    const faults = [];
    const isShown = (element) =>
        element.checkVisibility({
            opacityProperty: true,
            visibilityProperty: true,
        }) && !element.closest('[aria-hidden=true]');
    const nameOf = (element) =>
        element.dataset.testid ?? element.ariaLabel ?? element.textContent;

    function clipperOf(element) {
        const { overflowX } = getComputedStyle(element);

        return overflowX !== 'visible' || element === document.body
            ? { box: element.getBoundingClientRect(), overflowX }
            : clipperOf(element.parentElement);
    }

    for (const control of document.querySelectorAll(
        'button, input, select, textarea, [role=button], [role=checkbox], [role=radio], [role=switch]',
    )) {
        const { height, width } = control.getBoundingClientRect();
        const leastPoints = control.closest('[data-testid=drive-screen]')
            ? leastTargetPoints.driving
            : leastTargetPoints.standing;

        if (
            isShown(control) &&
            Math.round(Math.min(height, width)) < leastPoints
        ) {
            faults.push(`small target: ${nameOf(control)}`);
        }
    }

    const texts = document.createTreeWalker(
        document.body,
        NodeFilter.SHOW_TEXT,
    );

    while (texts.nextNode()) {
        const node = texts.currentNode;

        if (!isShown(node.parentElement)) continue;

        const { box, overflowX } = clipperOf(node.parentElement);

        for (const { 0: word, index } of node.data.matchAll(/[\p{L}\d]+/gu)) {
            const range = new Range();

            range.setStart(node, index);
            range.setEnd(node, index + word.length);

            const [first, ...others] = [...range.getClientRects()].filter(
                ({ width }) => width > 6 || word.length < 3,
            );
            const { left, right } = range.getBoundingClientRect();

            if (others.some(({ top }) => top > first.top + 1)) {
                faults.push(`broken word: ${word}`);
            }
            if (
                overflowX === 'hidden' &&
                right > 0 &&
                (right > box.right + 1 || left < box.left - 1)
            ) {
                faults.push(`clipped: ${word}`);
            }
        }
    }

    return faults;
}

/** What is wrong with the screen as it stands: serious axe findings, small targets, and clipped or broken words. */
export async function auditScreen(page) {
    const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .options({ resultTypes: ['violations'] })
        .analyze();

    return [
        ...violations
            .filter(({ impact }) => ['critical', 'serious'].includes(impact))
            .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`),
        ...(await page.evaluate(findLayoutFaults, {
            driving: 52,
            standing: 44,
        })),
    ];
}
