import { useCallback, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { ProgressBar } from '../components/ProgressBar';
import { Spinner } from '../components/Spinner';
import { ErrorHandlerContext, getUserMessage } from '../errors';
import { useServices } from '../hooks/useServices';
import { Dialog } from './Dialog';
import { useOverlays } from './overlays';
import { useDialogs } from './useDialogs';

/** A covered layer is hidden from screen readers and, through `inert`, from the Tab key. */
function Layer({ isCovered, children }: { isCovered: boolean; children: ReactNode }): ReactNode {
  return (
    <View {...{ 'aria-hidden': isCovered, inert: isCovered }} collapsable={false} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}

function TaskDialog(): ReactNode {
  const { tasks } = useServices();
  const progress = useStore(tasks.store, (state) => state.progress);
  if (!progress) return null;
  const cancelTask = (): void => tasks.cancelTask();
  return (
    <Dialog title="Working" onDismiss={cancelTask} actions={[{ label: 'Cancel', onPress: cancelTask }]}>
      <Spinner label={progress.label} />
      {progress.fraction !== null && <ProgressBar label="Progress" fraction={progress.fraction} />}
    </Dialog>
  );
}

/** Stacks the progress of a running task and the open dialogs above `children`. */
export function DialogHost({ children }: { children: ReactNode }): ReactNode {
  const openDialogs = useStore(useOverlays().store, (state) => state.dialogs);
  const isTaskRunning = useStore(useServices().tasks.store, (state) => state.progress !== null);
  const dialogs = useDialogs();
  const showError = useCallback(
    (error: unknown) => dialogs.showMessage('That did not work', getUserMessage(error)),
    [dialogs],
  );
  return (
    <ErrorHandlerContext value={showError}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.fill}>
          <Layer isCovered={isTaskRunning || openDialogs.length > 0}>{children}</Layer>
          {isTaskRunning && openDialogs.length === 0 && (
            <Layer isCovered={false}>
              <TaskDialog />
            </Layer>
          )}
          {openDialogs.map(({ id, content }, dialogIndex) => (
            <Layer key={id} isCovered={dialogIndex < openDialogs.length - 1}>
              {content}
            </Layer>
          ))}
        </View>
      </KeyboardAvoidingView>
    </ErrorHandlerContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
