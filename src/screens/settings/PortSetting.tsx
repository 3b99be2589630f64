import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { Dialog } from '../../components/overlays/Dialog';
import { TextField } from '../../components/TextField';
import { useSetting, useSettingsStore } from '../../hooks/useStores';
import { useSubmission } from '../../hooks/useSubmission';
import { MAX_PORT, MIN_PORT } from '../../model/limits';
import { parsePortInput } from '../../model/settings';

function PortDialog({
  initialInput,
  onDismiss,
}: {
  initialInput: string;
  onDismiss: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const submission = useSubmission(onDismiss);
  const [input, setInput] = useState(initialInput);
  // The first digits of any port are out of range, so the error waits for an attempt to save.
  const [hasAttemptedSave, setHasAttemptedSave] = useState(false);
  const port = parsePortInput(input);

  function savePort(): void {
    setHasAttemptedSave(true);
    if (port !== null) submission.submit(() => updateSettings({ port }));
  }

  return (
    <Dialog
      title={t('settings.port.title')}
      message={t('settings.port.message')}
      action={{ label: t('common.save'), onPress: savePort }}
      hasUnsavedInput={input !== initialInput}
      submission={submission}
      onDismiss={onDismiss}
    >
      <TextField
        label={t('settings.port.label')}
        inputMode="numeric"
        initialText={initialInput}
        errorMessage={
          hasAttemptedSave && port === null
            ? t('settings.port.invalid', { minPort: MIN_PORT, maxPort: MAX_PORT })
            : null
        }
        onChangeText={setInput}
        onSubmitEditing={savePort}
      />
    </Dialog>
  );
}

export function PortSetting(): ReactNode {
  const { t } = useTranslation();
  const portText = String(useSetting('port'));
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ListRow
        icon="wifi"
        title={t('settings.port.title')}
        value={portText}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <PortDialog initialInput={portText} onDismiss={() => setIsEditing(false)} />}
    </>
  );
}
