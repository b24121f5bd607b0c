import type { Locator } from '@playwright/test';

/**
 * Returns the distance that centres `target` in the scroll containers that clip it (0 when none does), and a
 * function that scrolls to a `progress` from 0 to 1 of that distance.
 */
export async function planScroll(target: Locator) {
  const plan = await target.evaluateHandle((element) => {
    const ancestors: Element[] = [];
    for (let parent = element.parentElement; parent; parent = parent.parentElement) ancestors.push(parent);
    const origins = ancestors.map((container) => ({
      container,
      left: container.scrollLeft,
      top: container.scrollTop,
    }));
    const listMovements = () =>
      origins.map((origin) => ({
        ...origin,
        deltaX: origin.container.scrollLeft - origin.left,
        deltaY: origin.container.scrollTop - origin.top,
      }));

    element.scrollIntoView({ block: 'nearest', inline: 'nearest' });
    element.scrollIntoView({
      block: listMovements().some(({ deltaY }) => deltaY !== 0) ? 'center' : 'nearest',
      inline: listMovements().some(({ deltaX }) => deltaX !== 0) ? 'center' : 'nearest',
    });
    const movements = listMovements();
    for (const { container, left, top } of origins)
      Object.assign(container, { scrollLeft: left, scrollTop: top });
    return movements;
  });

  return {
    distance: await plan.evaluate((movements) =>
      Math.max(...movements.map(({ deltaX, deltaY }) => Math.hypot(deltaX, deltaY))),
    ),
    setProgress: (progress: number) =>
      plan.evaluate((movements, fraction) => {
        for (const { container, left, top, deltaX, deltaY } of movements) {
          container.scrollLeft = left + deltaX * fraction;
          container.scrollTop = top + deltaY * fraction;
        }
      }, progress),
  };
}
