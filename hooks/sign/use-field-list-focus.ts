import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef } from 'react';
import { Keyboard, type TextInput } from 'react-native';

import type { FieldRecord } from '@/types/package-content.type';

import type { SigningForm } from './use-signing-form';

/** Scrolls the list of `matchingFields` to the active field, and focuses that field's registered input. */
export function useFieldListFocus(
  { activeField, selection }: SigningForm,
  matchingFields: readonly FieldRecord[],
) {
  const listRef = useRef<FlashListRef<FieldRecord>>(null);
  const inputsByName = useRef(new Map<string, TextInput>());

  function registerInput({ name }: FieldRecord, input: TextInput | null) {
    if (input) inputsByName.current.set(name, input);
    else inputsByName.current.delete(name);
  }

  async function revealField(field: FieldRecord | undefined) {
    if (field?.type !== 'text') Keyboard.dismiss();
    if (!field || !matchingFields.includes(field)) return;
    // A mounted input takes the focus at once, so that no keystroke goes to the previous field.
    const mountedInput = inputsByName.current.get(field.name);
    mountedInput?.focus();
    await listRef.current?.scrollToIndex({
      index: matchingFields.indexOf(field),
      viewPosition: 0.5,
      animated: true,
    });
    if (!mountedInput) inputsByName.current.get(field.name)?.focus();
  }

  const revealActiveField = useEffectEvent(() => revealField(activeField));
  useEffect(() => {
    if (selection.source === 'navigation') void revealActiveField();
  }, [selection]);

  // The keyboard shrinks the list after an input has taken the focus.
  function revealFocusedField() {
    if (activeField && inputsByName.current.get(activeField.name)?.isFocused()) void revealField(activeField);
  }

  return { listRef, registerInput, revealField, revealFocusedField };
}
