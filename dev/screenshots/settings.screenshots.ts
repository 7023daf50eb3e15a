import { openTab } from '@/dev/playwright/openPreview';

import { defineScreenshot } from './defineScreenshot';

defineScreenshot('settings', { scenario: 'upcoming' }, (page) => openTab(page, 'Settings'));
