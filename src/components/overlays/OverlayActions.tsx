import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Submission } from '../../hooks/useSubmission';
import { AppText } from '../AppText';
import { Button, type ButtonProps } from '../Button';

export interface OverlayActionsProps {
  onDismiss: () => void;
  dismissLabel?: string;
  action?: ButtonProps;
  /** The progress or failure of `action`. */
  submission?: Submission;
}

/** The buttons of a dialog or sheet. They stack when their labels do not fit side by side. */
export function OverlayActions({
  onDismiss,
  dismissLabel,
  action,
  submission,
}: OverlayActionsProps): ReactNode {
  const { t } = useTranslation();
  const errorMessage = submission?.hasFailed ? t('common.saveFailed') : null;
  useAnnouncement(errorMessage);
  return (
    <View style={styles.container}>
      {errorMessage && (
        <AppText role="alert" variant="bodySmall" color="dangerText" isCentered>
          {errorMessage}
        </AppText>
      )}
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          label={dismissLabel ?? t('common.cancel')}
          onPress={onDismiss}
          style={styles.button}
        />
        {action && <Button isBusy={submission?.isSaving} style={styles.button} {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 12 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: 8 },
  button: { flexGrow: 1, flexShrink: 1, minWidth: '45%' },
});
