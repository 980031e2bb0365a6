import type { Page } from '@playwright/test';

/** What sticks out of the window or its own box, and controls that are too small for a thumb. */
export function layoutFaults(page: Page) {
  return page.evaluate(() => {
    const CONTROLS =
      'input, textarea, [role=button], [role=radio], [role=checkbox], [role=switch], [role=tab]';
    const faults: string[] = [];
    for (const element of document.querySelectorAll<HTMLElement>('body *')) {
      if (!element.checkVisibility() || element.closest('[aria-hidden=true]'))
        continue;
      const { left, right, width, height } = element.getBoundingClientRect();
      const name = element.ariaLabel ?? element.textContent.slice(0, 40);
      const isText = [...element.childNodes].some(
        (node) => node instanceof Text,
      );
      if (isText && (left < 0 || right > innerWidth))
        faults.push(`"${name}" leaves the window`);
      if (
        isText &&
        element.scrollWidth > element.clientWidth + 1 &&
        getComputedStyle(element).textOverflow !== 'ellipsis'
      )
        faults.push(`"${name}" overflows its box`);
      if (element.matches(CONTROLS) && Math.round(Math.min(width, height)) < 44)
        faults.push(
          `"${name}" is only ${Math.round(width)} by ${Math.round(height)}`,
        );
    }
    return faults;
  });
}
