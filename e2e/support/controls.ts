import type { Page } from 'playwright-core';

type Name = string | RegExp;

export const button = (page: Page, name: Name) => page.getByRole('button', { name, exact: true });
export const radio = (page: Page, name: Name) => page.getByRole('radio', { name, exact: true });
export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
export const shown = (page: Page, text: Name) => page.getByText(text).filter({ visible: true });

export const press = (page: Page, name: Name) => button(page, name).click();
export const see = (page: Page, text: Name) => shown(page, text).first().waitFor();
export const untilSheetCloses = (page: Page) => page.getByRole('dialog').waitFor({ state: 'detached' });

export const answerDialog = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true }).click();

export const openTab = (page: Page, name: string) =>
  page.getByRole('tab', { name: new RegExp(`^${name}`) }).click();

export async function openFromMore(page: Page, name: string) {
  await openTab(page, 'More');
  await button(page, new RegExp(`^${name}`)).click();
}
