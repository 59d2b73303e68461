import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Menu, type MenuItem } from './Menu';
import { Sheet, SHEET_FRAME_HEIGHT } from './Sheet';

const MENU_ITEM_HEIGHT = 46;

interface MenuSheetProps {
  title: string;
  items: MenuItem[];
  /** Called on dismissal, and before the chosen item's `onPress`. */
  onClose: () => void;
}

/** A menu that is not a Modal, so that on iOS an item can present a dialog or a system picker at once. */
export function MenuSheet({ title, items, onClose }: MenuSheetProps): ReactNode {
  const height = SHEET_FRAME_HEIGHT + items.length * MENU_ITEM_HEIGHT + useSafeAreaInsets().bottom;
  return (
    <Sheet title={title} height={height} onClose={onClose}>
      <BottomSheetScrollView>
        <Menu items={items} onClose={onClose} />
      </BottomSheetScrollView>
    </Sheet>
  );
}
