import { expect, type Page } from '@playwright/test';
import { FILLER } from './longNames';

/** Doubles every font size and line height and nothing else, as a phone's largest text setting does. It lasts until the next page load. */
export function doubleText(page: Page) {
  return page.evaluate(() => {
    if (document.adoptedStyleSheets.length > 0) return;
    const doubled = new CSSStyleSheet();
    const rules = [...document.styleSheets]
      .flatMap(sheet => [...sheet.cssRules])
      .filter(rule => rule instanceof CSSStyleRule);
    for (const property of ['font-size', 'line-height']) {
      for (const { style } of rules) {
        const size = style.getPropertyValue(property);
        if (size.endsWith('px'))
          style.setProperty(property, `${2 * parseFloat(size)}px`);
      }
      for (let size = 8; size <= 48; size++)
        doubled.insertRule(
          `[style*="${property}: ${size}px"] { ${property}: ${2 * size}px !important }`,
        );
    }
    document.adoptedStyleSheets = [doubled];
  });
}

/**
 * Texts that cannot be read in full. What can be scrolled to counts as readable,
 * and only one of the long names may end in an ellipsis.
 */
function misfits(page: Page) {
  return page.evaluate(longName => {
    // Rows reach into their parent's padding with a negative margin.
    const REACH = 8;

    function faultOf(text: HTMLElement) {
      const own = text.getBoundingClientRect();
      const cut =
        text.scrollWidth > text.clientWidth + 1 ||
        text.scrollHeight > text.clientHeight + 4;
      if (cut && text.innerText && text.tagName !== 'SELECT')
        if (!new RegExp(longName).test(text.innerText)) return 'cut short';

      const em = parseFloat(getComputedStyle(text).fontSize);
      if (own.width < 2.5 * em && (cut || own.height > 3 * em))
        return 'squeezed';

      let scrollsDown = false;
      for (let box = text.parentElement; box; box = box.parentElement) {
        const { overflowX, overflowY, display } = getComputedStyle(box);
        if (overflowX === 'auto') return null;
        if (display === 'contents') continue;
        const edges = box.getBoundingClientRect();
        if (own.left < edges.left - REACH || own.right > edges.right + REACH)
          return 'sticks out';
        if (overflowY === 'auto' && !scrollsDown) {
          if (box.scrollHeight > box.clientHeight && box.clientHeight < 44)
            return 'no room to scroll';
          scrollsDown = true;
        }
        if (
          overflowY === 'hidden' &&
          !scrollsDown &&
          (own.top < edges.top - 2 || own.bottom > edges.bottom + 2)
        )
          return 'clipped';
      }
      return null;
    }

    const front = [...document.querySelectorAll('[aria-modal]')].at(-1);
    return (
      [
        ...(front ?? document).querySelectorAll<HTMLElement>(
          '[dir="auto"], input, select',
        ),
      ]
        .filter(text => text.checkVisibility())
        // The plan is panned, so its edge cuts whatever lies there.
        .filter(
          text =>
            !text.closest(
              '[aria-label^="Site plan"], [aria-label^="Lageplan"]',
            ),
        )
        .flatMap(text => {
          const fault = faultOf(text);
          const words = text.ariaLabel ?? text.innerText;
          return fault ? `${fault}: ${words.slice(0, 60)}` : [];
        })
    );
  }, FILLER.source);
}

export async function expectTextToFit(page: Page) {
  await expect.poll(() => misfits(page), 'texts that do not fit').toEqual([]);
}
