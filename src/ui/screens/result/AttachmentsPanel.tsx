import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { parseText } from '../../../domain/input';
import { MAX_PHOTO_COUNT } from '../../../domain/limits';
import type { Photo } from '../../../domain/model';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Panel } from '../../components/Panel';
import { PhotoGrid } from '../../components/PhotoGrid';
import { Column, Row } from '../../components/Stack';
import { TextField } from '../../components/TextField';
import { useDialogs } from '../../dialogs/useDialogs';
import { useServices } from '../../hooks/useServices';

/** The notes and photos of the unsaved test. */
export function AttachmentsPanel({ notes }: { notes: string }): ReactNode {
  const { session } = useServices();
  const dialogs = useDialogs();
  const photos = useStore(session.store, (state) => state.photos);
  const parsedNotes = parseText('notes', notes);

  function addPhoto(): Promise<void> {
    return dialogs.showMenu('Add photo', [
      { label: 'Camera', icon: 'camera', onPress: () => session.addPhoto('camera') },
      { label: 'Gallery', icon: 'image-multiple', onPress: () => session.addPhoto('gallery') },
    ]);
  }

  async function removePhoto(photo: Photo): Promise<void> {
    const confirmation = {
      title: 'Remove this photo?',
      message: 'It will not be saved with the test.',
      confirmLabel: 'Remove',
    };
    if (await dialogs.requestConfirmation(confirmation)) await session.removePhoto(photo.id);
  }

  return (
    <Panel>
      <TextField
        label="Notes"
        placeholder="Optional"
        multiline
        autoCorrect
        value={notes}
        error={parsedNotes.ok ? undefined : parsedNotes.userMessage}
        onChangeText={(text) => session.updateNotes(text)}
      />
      <Row isWrapping>
        <Column isGrowing>
          <AppText variant="strong">{`Photos (${photos.length}/${MAX_PHOTO_COUNT})`}</AppText>
        </Column>
        <Button label="Add photo" icon="camera-plus" isDisabled={photos.length >= MAX_PHOTO_COUNT} onPress={addPhoto} />
      </Row>
      {photos.length > 0 && <PhotoGrid photos={photos} onRemove={removePhoto} />}
    </Panel>
  );
}
