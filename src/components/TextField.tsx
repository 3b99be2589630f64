import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { RADIUS } from '../theme/metrics';
import { createStylesHook } from '../theme/styles';
import { AppText } from './AppText';

interface Props extends Pick<
  TextInputProps,
  'value' | 'onChangeText' | 'onSubmitEditing' | 'inputMode'
> {
  label: string;
  errorMessage: string | null;
}

/** The single input of a dialog. It takes the focus with its text selected. */
export function TextField({ label, errorMessage, ...inputProps }: Props): ReactNode {
  const styles = useStyles();
  useAnnouncement(errorMessage);
  return (
    <View style={styles.field}>
      <AppText variant="labelSmall" color="secondaryText" aria-hidden style={styles.caption}>
        {label}
      </AppText>
      <TextInput
        mode="outlined"
        aria-label={label}
        error={errorMessage !== null}
        autoFocus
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
