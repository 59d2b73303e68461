import { MOMENT_MAX_PHOTO_COUNT } from '@tern/protocol';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DraftPhotos } from '@/components/moments/DraftPhotos';
import { DraftTextField } from '@/components/moments/DraftTextField';
import { PostingStatus } from '@/components/moments/PostingStatus';
import { VisibilityCard } from '@/components/moments/VisibilityCard';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { TextButton } from '@/components/ui/TextButton';
import { useMomentDraft } from '@/hooks/moments/useMomentDraft';
import { usePhotoPicker } from '@/hooks/photos/usePhotoPicker';
import type { ScreenProps } from '@/navigation/routes';

/** Closing the screen keeps the draft, and does not interrupt posting. */
export function ComposeMomentScreen({ navigation }: ScreenProps<'ComposeMoment'>): ReactNode {
  const { t } = useTranslation();
  const form = useMomentDraft();
  const { photos } = form.draft;
  const picker = usePhotoPicker({ maxCount: MOMENT_MAX_PHOTO_COUNT - photos.length, onPick: form.addPhotos });
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const isEditable = form.status === 'editing';

  async function postAndClose(): Promise<void> {
    if ((await form.postDraft()) && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  const postButton = (
    <Button
      label={t('moments.compose.post')}
      isSmall
      isDisabled={!form.canPost || picker.isPicking}
      isBusy={!isEditable}
      onPress={() => void postAndClose()}
      className="me-2.5"
    />
  );
  return (
    <Screen
      background="grouped"
      header={<Header title={t('moments.compose.title')} backIcon="close" actions={postButton} />}
    >
      <FormScrollView className="pb-6">
        <View className="bg-card md:rounded-b-2xl">
          <PostingStatus />
          <DraftTextField form={form} />
          <DraftPhotos photos={photos} picker={picker} isEditable={isEditable} onRemove={form.removePhoto} />
        </View>
        <VisibilityCard form={form} />
        {isEditable && !form.isEmpty && (
          <TextButton
            label={t('moments.compose.discard')}
            color="danger-strong"
            onPress={() => setIsConfirmingDiscard(true)}
            className="mt-3 self-center px-4"
          />
        )}
      </FormScrollView>
      {isConfirmingDiscard && (
        <ConfirmDialog
          title={t('moments.compose.discardTitle')}
          description={t('moments.compose.discardDescription')}
          confirmLabel={t('moments.compose.discardConfirm')}
          onConfirm={() => {
            form.discardDraft();
            navigation.goBack();
          }}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Screen>
  );
}
