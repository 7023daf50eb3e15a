import type { IconName } from '@/app/components/ui/Icon';

interface PrivacySection {
  title: string;
  rows: { icon: IconName; title: string; text: string }[];
}

/** docs/privacy.md states the same facts in full. */
export const PRIVACY_SECTIONS: PrivacySection[] = [
  {
    title: 'On this phone',
    rows: [
      {
        icon: 'phone-portrait',
        title: 'Your log lives here',
        text: 'Suggestions are worked out on this phone. With sync off, Napling sends nothing anywhere.',
      },
      {
        icon: 'archive',
        title: 'Part of your phone’s backup',
        text: 'If iCloud or Google backs up this phone, the log is included. Your sign-in never moves to another phone.',
      },
      {
        icon: 'notifications',
        title: 'Visible at a glance',
        text: 'Reminders and widgets show your baby’s name and times, also on the Lock Screen.',
      },
    ],
  },
  {
    title: 'If you turn on sync',
    rows: [
      {
        icon: 'cloud',
        title: 'What the server stores',
        text: 'Your email, and each synced baby’s profile, sleeps and feeds. Handoff notes and settings stay here.',
      },
      {
        icon: 'people',
        title: 'Who can see it',
        text: 'The people who share the log. It isn’t end-to-end encrypted, so whoever runs the server could read it. It’s used only to sync.',
      },
      {
        icon: 'link',
        title: 'Report links',
        text: 'Anyone with a link can open that report for 7 days, or until you revoke it.',
      },
    ],
  },
  {
    title: 'Deleting',
    rows: [
      {
        icon: 'trash',
        title: 'From this phone',
        text: 'Delete all data, in Settings, removes everything that Napling keeps here.',
      },
      {
        icon: 'cloud-offline',
        title: 'From the server',
        text: 'In Storage you can erase a log that you own, or delete your account. A partner’s phone keeps its own copy.',
      },
    ],
  },
];
