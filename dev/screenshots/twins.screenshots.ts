import { openSharingScreen } from '@/dev/playwright/accountActions';
import { pressButton } from '@/dev/playwright/openPreview';
import { signInPreview } from '@/dev/playwright/routeToInMemoryServer';

import { defineScreenshot } from './defineScreenshot';
import { openFromTab } from './openFromTab';

const TWINS = { scenario: 'twins' } as const;

defineScreenshot('handoff-twins', TWINS, openFromTab('Home', 'Handoff'));
defineScreenshot('insights-twins', TWINS, openFromTab('Insights'));
defineScreenshot('settings-twins', TWINS, openFromTab('Settings'));
defineScreenshot('sharing-invite-twins', TWINS, async (page) => {
  await signInPreview(page);
  await openSharingScreen(page, 'Partner');
  await pressButton(page, 'Invite a partner');
  await page.getByText('Send invite').waitFor();
});
