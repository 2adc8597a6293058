import { formatCount } from '../../formatting/labels';
import type { DestinationKind } from '../../ports/FileTransfer';
import type { IconName } from '../components/Icon';
import { useOverlays } from '../dialogs/overlays';
import { useDialogs } from '../dialogs/useDialogs';
import { useServices } from './useServices';

const DESTINATIONS: Record<DestinationKind, { label: string; icon: IconName; outcome: string }> = {
  directory: { label: 'Save to a folder or USB drive', icon: 'folder', outcome: 'saved' },
  share: { label: 'Share', icon: 'share-variant', outcome: 'passed to the share sheet' },
};

type ExportFiles = (title: string, sendFiles: (kind: DestinationKind) => Promise<string[] | null>) => Promise<void>;

/** Returns a function that asks for the kind of destination, runs `sendFiles` and names the files sent. */
export function useFileExport(): ExportFiles {
  const { destinationKinds } = useServices().export;
  const overlays = useOverlays();
  const dialogs = useDialogs();

  return (title, sendFiles) => {
    async function exportFiles(kind: DestinationKind): Promise<void> {
      const fileNames = await sendFiles(kind);
      if (!fileNames) return;
      overlays.showNotice({
        tone: 'success',
        title: `${formatCount(fileNames.length, 'file')} ${DESTINATIONS[kind].outcome}`,
        message: fileNames.length === 1 ? fileNames[0] : undefined,
      });
    }
    if (destinationKinds.length === 1) return exportFiles('directory');
    const actions = destinationKinds.map((kind) => ({ ...DESTINATIONS[kind], onPress: () => exportFiles(kind) }));
    return dialogs.showMenu(title, actions);
  };
}
