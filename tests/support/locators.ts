import { PASSWORD } from './client.ts';

export const button = (scope, name) => scope.getByRole('button', { name, exact: true });

export const press = (scope, name) => button(scope, name).tap();

/** Fills in the form of Welcome or of the public deletion page, and sends it. */
export async function enter(front, email, password = PASSWORD, action = 'Sign in') {
  await front.getByLabel('E-mail', { exact: true }).fill(email);
  await front.getByLabel('Password', { exact: true }).fill(password);
  await button(front, action).click();
}

/** The screen in front: Ionic keeps the visited ones in the document. */
export const frontOf = (page) =>
  page.locator('.ion-page:not(.ion-page-hidden):has(> app-page)').last();
