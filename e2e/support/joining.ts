import type { Page } from 'playwright-core';
import type { Person } from '../../server/tests/support';
import { press } from './controls';

export async function askForCode(page: Page, person: Person) {
  await press(page, 'Continue with your number');
  await page.getByRole('textbox', { name: 'Mobile number' }).fill(person.phone.replace('+91', '0'));
  await press(page, 'Send code');
  await page.getByRole('textbox', { name: 'Sign-in code' }).waitFor();
  return person.site.codeFor(person.phone)!;
}

export async function signIn(page: Page, person: Person) {
  const code = await askForCode(page, person);
  await page.getByRole('textbox', { name: 'Sign-in code' }).fill(code);
}

export async function fillAgeGate(page: Page, person: Person) {
  await page.getByRole('textbox', { name: 'Your name' }).fill(person.name);
  await page.getByLabel('Your birth date').fill(person.birthDate);
  await page.getByRole('checkbox', { name: /marriage only/ }).check();
}

export async function signUp(page: Page, person: Person) {
  await signIn(page, person);
  await fillAgeGate(page, person);
  await press(page, 'Create my account');
  await press(page, "Yes, that's right");
}

export async function pasteContacts(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Or paste numbers' }).fill(text);
  await press(page, 'Find members');
}

export async function choose(page: Page, answer: RegExp) {
  await page.getByRole('radio', { name: answer }).click();
  await press(page, 'Continue');
}

export async function answerPrivacyQuestions(page: Page) {
  await choose(page, /^Anyone who saved my number/);
  await choose(page, /^Yes, show my name/);
}
