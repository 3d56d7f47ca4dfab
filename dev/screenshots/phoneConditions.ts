// Imitations of two phone conditions that a browser lacks.
import type {Page} from 'playwright-core';

/** A small phone's keyboard with its suggestion strip. */
const KEYBOARD_HEIGHT = 260;

/** Enlarges the text that is on the page now, as the system's font size setting does. */
export async function applyFontScale(page: Page, fontScale: number): Promise<void> {
  await page
    .locator(':is([dir="auto"], [dir="auto"] span, input, textarea):not([aria-hidden])')
    .evaluateAll((elements, scale) => {
      // Nested text comes first, because it can inherit its size.
      for (const element of elements.reverse()) {
        const {fontSize, lineHeight} = getComputedStyle(element);
        element.dataset.unscaledStyle = element.style.cssText;
        element.style.fontSize = `calc(${fontSize} * ${scale})`;
        element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
      }
    }, fontScale);
}

/** Reverts `applyFontScale`. Nested text that appears later would otherwise be scaled twice. */
export async function removeFontScale(page: Page): Promise<void> {
  await page.locator('[data-unscaled-style]').evaluateAll(elements => {
    for (const element of elements) {
      element.style.cssText = element.dataset.unscaledStyle ?? '';
      delete element.dataset.unscaledStyle;
    }
  });
}

/** If a text field has the focus, captures the part of the screen that a keyboard leaves. */
export async function captureAboveKeyboard(page: Page, outputPath: string): Promise<void> {
  const focusedField = page.locator('input:focus, textarea:focus').filter({visible: true});
  const viewport = page.viewportSize();
  if (viewport && (await focusedField.count()) > 0) {
    await page.setViewportSize({...viewport, height: viewport.height - KEYBOARD_HEIGHT});
    await focusedField.scrollIntoViewIfNeeded();
    // On a phone, the tab bar stays behind the keyboard.
    await page.screenshot({path: outputPath, style: '[role="tablist"] {display: none !important}'});
    await page.setViewportSize(viewport);
  }
}
