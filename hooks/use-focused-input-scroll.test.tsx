import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { ScrollView, TextInput } from 'react-native';

import { useFocusedInputScroll } from './use-focused-input-scroll';

const INPUT_TOP = 500;
const INPUT_HEIGHT = 52;

/** Returns the scroll view's `scrollTo`. */
function renderFocusedForm() {
  const scrollTo = jest.fn();
  const inputRef = createRef<TextInput>();
  function Form() {
    return (
      <ScrollView testID="form" {...useFocusedInputScroll({ current: { scrollTo } })}>
        <TextInput ref={inputRef} />
      </ScrollView>
    );
  }
  render(<Form />);
  const input = inputRef.current;
  if (!input) throw new Error('inputRef was not attached');
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input);
  input.measureLayout = (_ancestor, onSuccess) => onSuccess(0, INPUT_TOP, 300, INPUT_HEIGHT);
  return scrollTo;
}

function resizeForm(height: number): void {
  fireEvent(screen.getByTestId('form'), 'layout', { nativeEvent: { layout: { height } } });
}

it('scrolls a covered input and its hint into view', () => {
  const scrollTo = renderFocusedForm();

  resizeForm(400);

  expect(scrollTo).toHaveBeenCalledWith({ y: 200 });
});

it('does not scroll while the input is visible', () => {
  const scrollTo = renderFocusedForm();
  fireEvent.scroll(screen.getByTestId('form'), { nativeEvent: { contentOffset: { y: 450 } } });

  resizeForm(400);

  expect(scrollTo).not.toHaveBeenCalled();
});
