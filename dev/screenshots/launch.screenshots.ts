import appConfig from '@/app.json';
import { readFile } from 'node:fs/promises';

import { defineScreenshot } from './defineScreenshot';

interface SplashOptions {
  image: string;
  imageWidth: number;
  backgroundColor: string;
}

// The system draws the splash, so this lays out the same image from the same options.
defineScreenshot('launch-splash', {}, async (page) => {
  const plugin = appConfig.expo.plugins.find(([name]) => name === 'expo-splash-screen');
  const { image, imageWidth, backgroundColor } = plugin?.[1] as SplashOptions;
  const imageUrl = `data:image/png;base64,${await readFile(image, 'base64')}`;
  const background = `${backgroundColor} url(${imageUrl}) center / ${imageWidth}px no-repeat`;
  await page.setContent(`<body style="margin: 0; height: 100vh; background: ${background}">`);
});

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
    window.napling.standIns.locale.getClockFormat = () => {
      throw new Error('Simulated rendering failure');
    };
  });
  await page.getByRole('radio', { name: 'Night' }).click();
});
