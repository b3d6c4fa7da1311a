import type { Locator, Page } from '@playwright/test';
import { expect } from './fixtures';

const mostStops = 80;

/** The focused element, if one cannot see it or its ring. A text field's ring is on the box around it. */
function unseenFocus(page: Page) {
  return page.evaluate(() => {
    const focused = document.activeElement!;
    if (focused === document.body) return null;
    const { outlineStyle, outlineWidth } = getComputedStyle(focused);
    const hasOutline = outlineStyle !== 'none' && outlineWidth !== '0px';
    const outline = '[data-testid=text-input-outline]';
    const box =
      focused.matches('input, textarea') && focused.closest(`:has(> ${outline})`)?.querySelector(outline);
    const hasBoxRing = box && getComputedStyle(box).borderTopWidth === '2px';
    const isSeen = (hasOutline || hasBoxRing) && focused.checkVisibility({ opacityProperty: true });
    return isSeen ? null : focused.outerHTML.slice(0, 200);
  });
}

async function pressTab(page: Page, key = 'Tab') {
  await page.keyboard.press(key);
  await expect.poll(() => unseenFocus(page)).toBeNull();
}

/** Presses Tab until the control has the focus. Every stop on the way must show that it has it. */
export async function tabTo(control: Locator) {
  await expect(control).toBeEnabled();
  for (let stop = 0; stop < mostStops; stop++) {
    if (await control.evaluate((element) => element === document.activeElement)) return;
    await pressTab(control.page());
  }
  throw new Error(`Tab never reaches ${control}`);
}

export async function press(control: Locator, key = 'Enter') {
  await tabTo(control);
  await control.page().keyboard.press(key);
}

export async function type(field: Locator, text: string) {
  await tabTo(field);
  await field.page().keyboard.type(text);
}

/** Opens a dialog, goes all the way round it in both directions, and leaves it by Escape. */
export async function expectFocusHeld(opener: Locator) {
  const page = opener.page();
  const dialog = page.getByRole('dialog');
  await press(opener);
  await expect(dialog.locator(':focus')).toHaveCount(1);
  const stops = await dialog.locator('input, [tabindex="0"]').filter({ visible: true }).count();
  for (const key of ['Tab', 'Shift+Tab']) {
    for (let stop = 0; stop <= stops; stop++) {
      await pressTab(page, key);
      await expect(dialog.locator(':focus')).toHaveCount(1);
    }
  }
  await page.keyboard.press('Escape');
  await expect(dialog).toHaveCount(0);
  await expect(opener).toBeFocused();
}
