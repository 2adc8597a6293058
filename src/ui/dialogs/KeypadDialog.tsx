import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ParseResult } from '../../domain/input';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Grid } from '../components/Stack';
import { TextField } from '../components/TextField';
import { Touchable } from '../components/Touchable';
import { useLayout } from '../layout';
import { CORNER_RADIUS, TYPE_SCALE, usePalette } from '../theme';
import { Dialog } from './Dialog';

const BACKSPACE = 'Backspace';
const KEYS = ['7', '8', '9', '4', '5', '6', '1', '2', '3', '.', '0', BACKSPACE];

function applyKey(text: string, key: string): string {
  if (key === BACKSPACE) return text.slice(0, -1);
  if (key !== '.') return text + key;
  return text.includes('.') ? text : `${text || '0'}.`;
}

type KeypadDialogProps = {
  title: string;
  unit: string;
  initialText: string;
  parseValue: (text: string) => ParseResult<unknown>;
  onClose: (text?: string) => void;
};

/** The first digit replaces `initialText`, as on a calculator. */
export function KeypadDialog({ title, unit, initialText, parseValue, onClose }: KeypadDialogProps): ReactNode {
  const palette = usePalette();
  const { height } = useLayout();
  const [entry, setEntry] = useState<{ text: string; isReplaceable?: true; error?: string }>({
    text: initialText,
    isReplaceable: true,
  });

  function pressKey(key: string): void {
    setEntry(({ text, isReplaceable }) => ({ text: applyKey(isReplaceable && key !== BACKSPACE ? '' : text, key) }));
  }

  function submitEntry(): void {
    const result = parseValue(entry.text);
    if (result.ok) onClose(entry.text);
    else setEntry({ text: entry.text, isReplaceable: true, error: result.userMessage });
  }

  const keyStyle = [
    styles.key,
    height >= 720 && styles.tallKey,
    { backgroundColor: palette.inset, borderColor: palette.outline },
  ];
  return (
    <Dialog
      title={title}
      maxWidth={440}
      onDismiss={onClose}
      actions={[
        { label: 'Cancel', onPress: onClose },
        { label: 'OK', icon: 'check', variant: 'primary', onPress: submitEntry },
      ]}
    >
      <TextField
        label="Value"
        unit={unit}
        value={entry.text}
        error={entry.error}
        hint={initialText === '' ? 'Type a number' : `Now ${initialText} ${unit}`}
        autoFocus
        selectTextOnFocus
        inputMode="none"
        submitBehavior="submit"
        onChangeText={(text) => setEntry({ text })}
        onSubmitEditing={submitEntry}
        style={styles.display}
      />
      <Grid
        columnCount={3}
        cells={KEYS.map((key) => (
          <Touchable key={key} aria-label={key} onPress={() => pressKey(key)} style={keyStyle}>
            {key === BACKSPACE ? (
              <Icon name="backspace-outline" size={32} />
            ) : (
              <AppText variant="figure">{key}</AppText>
            )}
          </Touchable>
        ))}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  display: { fontFamily: TYPE_SCALE.figure.fontFamily, fontSize: TYPE_SCALE.figure.fontSize, textAlign: 'right' },
  key: { alignItems: 'center', justifyContent: 'center', borderWidth: 1, borderRadius: CORNER_RADIUS },
  tallKey: { minHeight: 84 },
});
