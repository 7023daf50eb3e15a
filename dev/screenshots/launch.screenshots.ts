import { defineScreenshot } from './defineScreenshot';

defineScreenshot('launch-storage-unreadable', {}, async (page) => {
  await page.addInitScript(() => {
    Storage.prototype.key = () => {
      throw new Error('Simulated read failure');
    };
    localStorage.setItem('key', 'value');
  });
  await page.reload();
  await page.getByText('Your log didn’t open').waitFor();
});

defineScreenshot('launch-unexpected-error', { scenario: 'first-launch' }, async (page) => {
  await page.evaluate(() => {
    // The development build draws each logged error over the app.
    console.error = () => undefined;
    window.napling.standIns.locale.getClockFormat = () => {
      throw new Error('Simulated rendering failure');
    };
  });
  await page.getByRole('radio', { name: 'Night' }).click();
});
