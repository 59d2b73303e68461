import type { Moment } from '@tern/protocol';
import type { PropsWithChildren, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { PhotoGrid } from '@/components/photos/PhotoGrid';
import { Text } from '@/components/ui/Text';
import { useAppNavigation } from '@/hooks/app/useAppNavigation';
import { useGetUserName } from '@/hooks/contacts/useGetUserName';

import { AvatarLink } from './AvatarLink';
import { MomentActions } from './MomentActions';
import { MomentAge } from './MomentAge';
import { MomentText } from './MomentText';

/** The card's horizontal padding, the avatar and the gap beside it. */
const CONTENT_INSET = 2 * 16 + 40 + 12;
const MAX_GRID_WIDTH = 440;

interface MomentCardProps extends PropsWithChildren {
  moment: Moment;
  isFoldable?: boolean;
  onComment: () => void;
}

/** A post. `children` follow its actions. */
export function MomentCard({ moment, isFoldable = false, onComment, children }: MomentCardProps): ReactNode {
  const navigation = useAppNavigation();
  const getUserName = useGetUserName();
  const gridWidth = Math.min(useWindowDimensions().width - CONTENT_INSET, MAX_GRID_WIDTH);
  const { id, author, text, photos, createdAt } = moment;
  return (
    <View testID="moment" className="flex-row gap-3 border-b border-border px-4 pb-0.5 pt-3.5">
      <AvatarLink user={author} size={40} />
      <View className="flex-1">
        <View className="flex-row items-center justify-between gap-3">
          <Text weight="bold" numberOfLines={1} className="shrink">
            {getUserName(author)}
          </Text>
          <MomentAge createdAt={createdAt} />
        </View>
        {text !== '' && <MomentText key={id} moment={moment} isFoldable={isFoldable} />}
        {photos.length > 0 && (
          <PhotoGrid
            photos={photos}
            maxWidth={gridWidth}
            className="mt-1.5 rounded-xl"
            onPhotoPress={(initialIndex) => navigation.navigate('PhotoViewer', { photos, initialIndex })}
          />
        )}
        <MomentActions moment={moment} onComment={onComment} />
        {children}
      </View>
    </View>
  );
}
