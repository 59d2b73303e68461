import { useEffect } from 'react';
import { AppState, Platform, TextInput } from 'react-native';

/**
 * Opens the keyboard for the `autoFocus` field of a Modal. Android ignores the field's own request, which it makes
 * before the Modal's window has the input focus. The app's `blur` event reports that the window has taken it.
 */
export function useDialogKeyboard(): void {
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = AppState.addEventListener('blur', () => {
      const input = TextInput.State.currentlyFocusedInput();
      // Focusing a field that is already focused does nothing.
      TextInput.State.blurTextInput(input);
      TextInput.State.focusTextInput(input);
    });
    return () => subscription.remove();
  }, []);
}
