import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type RefObject } from 'react';
import { useWindowDimensions, type TextInput } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

import { useAdapters } from '@/context/AppContext';
import { useBackButton } from '@/hooks/app/useBackButton';

import { useConversationView, useConversationViewStore, type ComposerPanelName } from './conversationView';

const KEYBOARD_ANIMATION_MS = 500;
// With a hardware or floating keyboard, the reported height is only that of a toolbar.
const MIN_PANEL_HEIGHT = 160;
const MAX_PANEL_WINDOW_FRACTION = 0.6;

interface ComposerPanelState {
  panel: ComposerPanelName | null;
  openPanel: (panel: ComposerPanelName) => void;
  closePanel: () => void;
  handleInputFocus: () => void;
}

/** The height of the open panel including the bottom inset, or 0. */
export function useOpenPanelHeight(): number {
  const maxHeight = useWindowDimensions().height * MAX_PANEL_WINDOW_FRACTION;
  return useConversationView(({ panel, panelHeight }) => (panel ? Math.min(panelHeight, maxHeight) : 0));
}

/** Swaps the keyboard of `inputRef` with the composer's panels. */
export function useComposerPanel(inputRef: RefObject<TextInput | null>): ComposerPanelState {
  const { clock } = useAdapters();
  const viewStore = useConversationViewStore();
  const panel = useConversationView((view) => view.panel);
  const inputFocusCount = useConversationView((view) => view.inputFocusCount);
  const [isKeyboardOpening, setIsKeyboardOpening] = useState(false);

  function closePanel(): void {
    viewStore.setState({ panel: null });
  }

  useBackButton(closePanel, useIsFocused() && panel !== null);

  useEffect(() => {
    if (inputFocusCount > 0) {
      inputRef.current?.focus();
    }
  }, [inputFocusCount, inputRef]);

  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', ({ height }) => {
      if (height >= MIN_PANEL_HEIGHT) {
        viewStore.setState({ panelHeight: height });
      }
    });
    return () => {
      subscription.remove();
      viewStore.setState({ panel: null, inputFocusCount: 0 });
    };
  }, [viewStore]);

  // The panel stays until the keyboard has covered it, so that the bar does not drop in between.
  useEffect(
    () =>
      isKeyboardOpening
        ? clock.setTimeout(() => viewStore.setState({ panel: null }), KEYBOARD_ANIMATION_MS)
        : undefined,
    [clock, isKeyboardOpening, viewStore],
  );

  return {
    panel,
    openPanel(openedPanel) {
      setIsKeyboardOpening(false);
      viewStore.setState({ panel: openedPanel });
      inputRef.current?.blur();
    },
    closePanel,
    handleInputFocus: () => setIsKeyboardOpening(true),
  };
}
