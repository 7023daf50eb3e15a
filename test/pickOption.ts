import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { pressButton } from './userActions';

/** Chooses `optionLabel` in the picker field `label`: a wheel on iOS, a dropdown on Android. */
export async function pickOption(label: string, optionLabel: string): Promise<void> {
  const fieldName = new RegExp(`^${label}, `);
  if (Platform.OS === 'android') {
    fireEvent(screen.getByLabelText(fieldName), 'valueChange', optionLabel);
    return;
  }
  await pressButton(fieldName);
  fireEvent(screen.getByLabelText(label), 'valueChange', optionLabel);
  await pressButton('Done');
}
