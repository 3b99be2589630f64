import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Platform, View, type TextInput as NativeTextInput } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { RADIUS } from '../theme/metrics';
import { createStylesHook } from '../theme/styles';
import { AppText } from './AppText';

interface Props extends Pick<TextInputProps, 'onSubmitEditing' | 'inputMode'> {
  label: string;
  initialText: string;
  errorMessage: string | null;
  onChangeText: (text: string) => void;
}

/**
 * The single input of a dialog. It takes the focus with its text selected. It holds its own text,
 * because a value passed through a portal arrives one render late and would undo each keystroke.
 */
export function TextField({
  label,
  initialText,
  errorMessage,
  onChangeText,
  ...inputProps
}: Props): ReactNode {
  const styles = useStyles();
  const [text, setText] = useState(initialText);
  const inputRef = useRef<NativeTextInput>(null);
  useAnnouncement(errorMessage);

  // On iOS, `autoFocus` ignores `selectTextOnFocus`.
  useEffect(() => {
    if (Platform.OS === 'ios') inputRef.current?.focus();
  }, []);

  function handleChangeText(newText: string): void {
    setText(newText);
    onChangeText(newText);
  }

  return (
    <View style={styles.field}>
      <AppText variant="labelSmall" color="secondaryText" aria-hidden style={styles.caption}>
        {label}
      </AppText>
      <TextInput
        ref={inputRef}
        mode="outlined"
        aria-label={label}
        value={text}
        onChangeText={handleChangeText}
        error={errorMessage !== null}
        autoFocus={Platform.OS !== 'ios'}
        selectTextOnFocus
        returnKeyType="done"
        style={styles.input}
        outlineStyle={styles.outline}
        {...inputProps}
      />
      {errorMessage && (
        <AppText role="alert" variant="bodySmall" color="dangerText" style={styles.caption}>
          {errorMessage}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  field: { gap: 4 },
  caption: { marginHorizontal: 4 },
  input: { backgroundColor: palette.background },
  outline: { borderRadius: RADIUS.control },
}));
