import { expect, type Locator, type Page } from '@playwright/test';

const CONTROL_ROLES = [
  'button',
  'checkbox',
  'combobox',
  'link',
  'radio',
  'searchbox',
  'slider',
  'spinbutton',
  'switch',
  'tab',
  'textbox',
] as const;

/** react-native-web renders a `Pressable` without a role as a focusable `div`. */
const CONTROL_WITHOUT_ROLE_SELECTOR = 'div[tabindex="0"]:not([role], [aria-hidden="true"])';

function findUnlabelledControls(page: Page): Locator {
  return CONTROL_ROLES.reduce(
    (controls, role) => controls.or(page.getByRole(role, { name: /^\s*$/ })),
    page.locator(CONTROL_WITHOUT_ROLE_SELECTOR),
  ).filter({ visible: true });
}

export async function expectLabelledControls(page: Page, captureName: string) {
  const markup = await findUnlabelledControls(page).evaluateAll((controls) =>
    controls.map((control) => control.outerHTML.slice(0, 300)),
  );
  expect
    .soft(markup, `Controls without a role or an accessible name in ${captureName}`)
    .toEqual([]);
}
