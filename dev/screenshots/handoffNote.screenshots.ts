import { defineScreenshot } from './defineScreenshot';
import { openFromTab } from './openFromTab';

const openNote = openFromTab('Settings', /^Handoff note/);

defineScreenshot('note-empty', { scenario: 'first-launch' }, openNote);
defineScreenshot('note-written', { scenario: 'upcoming' }, openNote);
defineScreenshot('note-large-text', { scenario: 'long-name', hasLargeText: true }, openNote);
defineScreenshot('note-too-long', { scenario: 'upcoming' }, async (page) => {
  await openNote(page);
  await page.getByRole('textbox').fill('The sleep sack is on the cot rail. '.repeat(15));
});
