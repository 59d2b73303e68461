import type { GroupSummary } from '@tern/protocol';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { IconTile } from '@/components/ui/IconTile';

const RING_WIDTH = 1;

interface CollageLayout {
  /** A portrait's diameter as a fraction of the collage's. */
  scale: number;
  /** Each portrait's offsets as fractions of the free space. */
  offsets: [start: number, top: number][];
}

// prettier-ignore
const LAYOUTS_BY_MEMBER_COUNT: Record<number, CollageLayout> = {
  2: { scale: 0.66, offsets: [[0, 0], [1, 1]] },
  3: { scale: 0.57, offsets: [[0.5, 0], [0, 1], [1, 1]] },
  4: { scale: 0.57, offsets: [[0, 0], [1, 0], [0, 1], [1, 1]] },
};

interface GroupAvatarProps {
  group: GroupSummary;
  size?: number;
}

export function GroupAvatar({ group: { previewMembers }, size = 48 }: GroupAvatarProps): ReactNode {
  const layout = LAYOUTS_BY_MEMBER_COUNT[previewMembers.length];
  if (!layout) {
    return <IconTile icon="groups" color="tile-indigo" size={size} isRound />;
  }
  const portraitSize = Math.round(size * layout.scale);
  const freeSpace = size - portraitSize;
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      {previewMembers.map((member, index) => {
        const [start, top] = layout.offsets[index] ?? [0, 0];
        return (
          <View
            key={member.id}
            className="absolute rounded-full bg-background"
            style={{ padding: RING_WIDTH, start: start * freeSpace - RING_WIDTH, top: top * freeSpace - RING_WIDTH }}
          >
            <Avatar user={member} size={portraitSize} />
          </View>
        );
      })}
    </View>
  );
}
