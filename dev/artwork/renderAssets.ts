import { chromium, type Page } from '@playwright/test';

import { baseConfig } from '@/dev/playwright/baseConfig';

import { type Picture, PICTURES } from './pictures';

async function renderPicture(page: Page, picture: Picture): Promise<void> {
  const { path, markup, widthPx, viewBox } = picture;
  const [width, height] = viewBox;
  await page.setViewportSize({ width: widthPx, height: (widthPx * height) / width });
  await page.setContent(
    `<body style="margin:0"><svg style="display:block" viewBox="0 0 ${width} ${height}">${markup}</svg>`,
  );
  await page.screenshot({ path, omitBackground: true });
}

async function renderAssets(): Promise<void> {
  const browser = await chromium.launch(baseConfig.use.launchOptions);
  try {
    const page = await browser.newPage();
    for (const picture of PICTURES) await renderPicture(page, picture);
  } finally {
    await browser.close();
  }
}

void renderAssets();
