import { TextInput } from 'react-native';

// @gorhom/bottom-sheet calls this on blur, and react-native-web does not define it.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () =>
    document.activeElement?.matches('input, textarea') ? document.activeElement : null,
});
