import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useAdapters, useBatchStore } from '../../hooks/useStores';
import { useSubmission } from '../../hooks/useSubmission';
import type { ScanDocument } from '../../model/document';
import { MAX_TITLE_LENGTH } from '../../model/limits';
import { validateTitle } from '../../model/title';
import { suggestDocumentTitles } from '../../services/documents/suggestDocumentTitles';
import { RADIUS, TOUCH_TARGET_SIZE } from '../../theme/metrics';
import { createStylesHook } from '../../theme/styles';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Dialog } from '../overlays/Dialog';
import { TextField } from '../TextField';
import { Touchable } from '../Touchable';

interface Props {
  document: ScanDocument;
  onDismiss: () => void;
}

export function RenameDialog({ document, onDismiss }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const adapters = useAdapters();
  const renameDocument = useBatchStore((state) => state.renameDocument);
  const submission = useSubmission(onDismiss);
  const [title, setTitle] = useState(document.title);
  const titleError = validateTitle(title);

  const loadSuggestions = useCallback(
    () => suggestDocumentTitles(adapters, document),
    [adapters, document],
  );
  const suggestions = (useAsyncValue(loadSuggestions) ?? []).filter(
    (suggestion) => suggestion !== document.title,
  );

  function saveTitle(newTitle: string): void {
    if (!validateTitle(newTitle)) submission.submit(() => renameDocument(document.id, newTitle));
  }

  return (
    <Dialog
      title={t('batch.rename.title')}
      action={{
        label: t('common.save'),
        isDisabled: titleError !== null,
        onPress: () => saveTitle(title),
      }}
      hasUnsavedInput={title !== document.title}
      submission={submission}
      onDismiss={onDismiss}
    >
      <TextField
        label={t('batch.rename.label')}
        initialText={document.title}
        errorMessage={
          titleError && t(`batch.rename.${titleError}`, { maxLength: MAX_TITLE_LENGTH })
        }
        onChangeText={setTitle}
        onSubmitEditing={() => saveTitle(title)}
      />
      {suggestions.length > 0 && (
        <View style={styles.suggestions}>
          <AppText variant="labelSmall" color="secondaryText" style={styles.caption}>
            {t('batch.rename.suggestions')}
          </AppText>
          {suggestions.map((suggestion) => (
            <Touchable
              key={suggestion}
              aria-label={suggestion}
              onPress={() => saveTitle(suggestion)}
              style={styles.suggestion}
            >
              <Icon name="sparkles" color="primaryText" size={16} />
              <AppText variant="labelLarge" color="primaryText" style={styles.suggestionLabel}>
                {suggestion}
              </AppText>
            </Touchable>
          ))}
        </View>
      )}
    </Dialog>
  );
}

const useStyles = createStylesHook((palette) => ({
  suggestions: { gap: 4 },
  caption: { marginHorizontal: 4 },
  suggestion: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADIUS.control,
    backgroundColor: palette.primaryTint,
  },
  suggestionLabel: { flex: 1 },
}));
