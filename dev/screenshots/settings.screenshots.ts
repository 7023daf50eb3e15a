import { defineScreenshot } from './defineScreenshot';
import { openFromTab } from './openFromTab';

defineScreenshot('settings-device-only', { scenario: 'upcoming' }, openFromTab('Settings'));
defineScreenshot(
  'settings-large-text',
  { scenario: 'long-name', hasLargeText: true },
  openFromTab('Settings'),
);
defineScreenshot('settings-theme', { scenario: 'upcoming' }, openFromTab('Settings', /Theme/));
defineScreenshot('settings-units', { scenario: 'upcoming' }, openFromTab('Settings', /Units/));
defineScreenshot('settings-profile', { scenario: 'premature' }, openFromTab('Settings', /profile/));
defineScreenshot(
  'settings-remove-baby',
  { scenario: 'twins' },
  openFromTab('Settings', /profile/, /Remove from/),
);
defineScreenshot(
  'settings-add-baby',
  { scenario: 'upcoming' },
  openFromTab('Settings', 'Add a baby'),
);
