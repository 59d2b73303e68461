import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HEADER_HEIGHT } from './Header';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { Menu, type MenuItem } from './Menu';
import { Overlay } from './Overlay';

interface HeaderMenuProps {
  icon: IconName;
  label: string;
  items: MenuItem[];
}

/** A header's last action, which opens a menu that points at it. */
export function HeaderMenu({ icon, label, items }: HeaderMenuProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const headerBottom = useSafeAreaInsets().top + HEADER_HEIGHT;
  return (
    <>
      <IconButton icon={icon} size={26} label={label} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Overlay label={label} scrimTop={headerBottom} onClose={() => setIsOpen(false)}>
          <View
            pointerEvents="box-none"
            className="w-full max-w-content items-end self-center px-2.5"
            style={{ marginTop: headerBottom + 4 }}
          >
            <View className="-mb-2 me-[11px] size-3.5 rotate-45 rounded-sm bg-card" />
            <Menu items={items} onClose={() => setIsOpen(false)} />
          </View>
        </Overlay>
      )}
    </>
  );
}
