import { useEffect, useState, type ReactNode } from 'react';
import { Image, StyleSheet, type ImageProps } from 'react-native';
import type { Photo } from '../../domain/model';
import { Dialog } from '../dialogs/Dialog';
import { useOverlays } from '../dialogs/overlays';
import { useServices } from '../hooks/useServices';
import { useLayout } from '../layout';
import { CORNER_RADIUS } from '../theme';
import type { Action } from './Button';
import { Row } from './Stack';
import { Status } from './Status';
import { Touchable } from './Touchable';

function StoredImage({ path, ...imageProps }: Omit<ImageProps, 'source'> & { path: string }): ReactNode {
  const { records } = useServices();
  const [uri, setUri] = useState<string | null>(null);
  const [isMissing, setIsMissing] = useState(false);
  useEffect(() => {
    records.getPhotoUri(path).then(setUri, () => setIsMissing(true));
  }, [records, path]);
  if (isMissing) return <Status icon="image-off" label="Photo missing" />;
  return uri !== null && <Image {...imageProps} source={{ uri }} onError={() => setIsMissing(true)} />;
}

type PhotoGridProps = { photos: readonly Photo[]; onRemove?: (photo: Photo) => Promise<void> };

/** Thumbnails that open the photo at full size. */
export function PhotoGrid({ photos, onRemove }: PhotoGridProps): ReactNode {
  const overlays = useOverlays();
  const { height } = useLayout();

  async function openPhoto(photo: Photo, title: string): Promise<void> {
    const isRemoveChosen = await overlays.showDialog<true>((closeDialog) => {
      const actions: Action[] = [{ label: 'Close', variant: 'primary', onPress: closeDialog }];
      if (onRemove) actions.unshift({ label: 'Remove photo', variant: 'danger', onPress: () => closeDialog(true) });
      return (
        <Dialog title={title} maxWidth={960} actions={actions} onDismiss={closeDialog}>
          <StoredImage path={photo.path} aria-label={title} resizeMode="contain" style={{ height: height * 0.62 }} />
        </Dialog>
      );
    });
    if (isRemoveChosen) await onRemove?.(photo);
  }

  return (
    <Row isWrapping>
      {photos.map((photo, photoIndex) => {
        const title = `Photo ${photoIndex + 1}`;
        return (
          <Touchable key={photo.id} aria-label={title} onPress={() => openPhoto(photo, title)} style={styles.thumbnail}>
            <StoredImage path={photo.path} resizeMethod="resize" style={styles.thumbnail} />
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({ thumbnail: { width: 106, height: 88, borderRadius: CORNER_RADIUS } });
