import { expect, test } from '@/e2e/support/fixtures';
import { getButton } from '@/e2e/support/locators';
import { drawStroke } from '@/e2e/support/sign-steps';

import { captureScreen } from './capture-screen';

test('signature appearance', async ({ app, page }) => {
  const createButton = page.getByRole('button', { name: 'Create your signature' });
  await app.launch('/settings/appearance');
  await expect(createButton).toBeVisible();
  await captureScreen(page, 'appearance-empty');

  await createButton.click();
  await drawStroke(page);
  await captureScreen(page, 'appearance-draw');

  await page.getByRole('radio', { name: 'Type' }).click();
  await page.getByRole('textbox', { name: 'Your name' }).fill('Dana Nguyễn');
  await expect(getButton(page, 'Save signature')).toBeEnabled();
  await captureScreen(page, 'appearance-type');

  await getButton(page, 'Save signature').click();
  await expect(getButton(page, 'Change initials')).toBeVisible();
  await captureScreen(page, 'appearance');
});
