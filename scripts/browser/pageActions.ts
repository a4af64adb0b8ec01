import type {Locator, Page} from 'playwright-core';

const CONTROL_ROLES = ['button', 'radio'] as const;

/** The topmost visible control with this accessible name. */
export function findControl(page: Page, name: string | RegExp): Locator {
  return CONTROL_ROLES.map(role => page.getByRole(role, {name, exact: true}))
    .reduce((controls, roleControls) => controls.or(roleControls))
    .last();
}

export async function swipeLeft(
  page: Page,
  name: string | RegExp,
): Promise<void> {
  const control = findControl(page, name);
  await control.hover();
  const box = await control.boundingBox();
  if (!box) {
    throw new Error(`The control named ${name} is not visible`);
  }
  const y = box.y + box.height / 2;
  await page.mouse.move(box.x + box.width - 30, y);
  await page.mouse.down();
  await page.mouse.move(box.x + box.width - 170, y, {steps: 12});
  await page.mouse.up();
}
