import { pressButton } from './actions';

/** Answers the stand-in's prompt with `email`. */
export async function pressProviderButton(page, brandName, email) {
  page.once('dialog', (dialog) => dialog.accept(email));
  await pressButton(page, `${brandName} (stand-in)`);
}
