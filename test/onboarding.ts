import { enterText, pickValue, pressButton, toggleSwitch } from './userActions';

interface ProfileInput {
  name?: string;
  birthDate: string;
  /** Set for a premature baby. */
  weeks?: string;
}

/** From the welcome screen, fills in the baby's profile and presses Continue. */
export async function submitBabySetup({
  name = 'Mila',
  birthDate,
  weeks,
}: ProfileInput): Promise<void> {
  await pressButton('Get started');
  await enterText('Name', name);
  await pickValue(/Birth date/, birthDate);
  if (weeks !== undefined) {
    await toggleSwitch('Born premature');
    await enterText('Weeks at birth', weeks);
  }
  await pressButton('Continue');
}
