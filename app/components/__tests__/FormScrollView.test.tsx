import { fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard, ScrollView, TextInput } from 'react-native';

import { FormScrollView } from '../FormScrollView';

/** Returns the mock of `scrollTo`, after the keyboard has left 300 points for the form. */
function openKeyboard({ inputTop, inputHeight }) {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_content, onMeasured) => onMeasured(0, inputTop, 358, inputHeight),
  });
  const isKeyboardVisible = jest.spyOn(Keyboard, 'isVisible').mockReturnValue(false);
  render(<FormScrollView />);
  const scrollView = screen.UNSAFE_getByType(ScrollView);

  isKeyboardVisible.mockReturnValue(true);
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { width: 390, height: 300 } } });
  return scrollView.instance.scrollTo;
}

afterEach(() => jest.clearAllMocks());

test('scrolls a field that the keyboard covers into view, with its hint', () => {
  expect(openKeyboard({ inputTop: 400, inputHeight: 56 })).toHaveBeenCalledWith({ y: 192 });
});

test('does not scroll for a field above the keyboard', () => {
  expect(openKeyboard({ inputTop: 100, inputHeight: 56 })).not.toHaveBeenCalled();
});

test('shows the top of a field that is taller than the form', () => {
  expect(openKeyboard({ inputTop: 30, inputHeight: 400 })).toHaveBeenCalledWith({ y: 30 });
});
