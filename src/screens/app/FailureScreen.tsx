import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, type ButtonProps } from '../../components/Button';
import { Illustration } from '../../components/Illustration';
import { ReportProblem } from '../../components/ReportProblem';
import { ScrollingContent } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { StatusMessage } from '../../components/StatusMessage';
import { usePalette } from '../../theme/styles';

interface Props {
  title: string;
  message: string;
  action: ButtonProps;
}

/** Replaces the whole navigator, so it uses nothing that needs one. */
export function FailureScreen({ title, message, action }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={{ flex: 1, backgroundColor: usePalette().background }}>
      <StatusBar style="light" />
      <ScreenHeader title={t('common.appName')} leading={null} />
      <ScrollingContent>
        <StatusMessage
          illustration={<Illustration symbol="alert" />}
          title={title}
          message={message}
        >
          <Button {...action} />
          <ReportProblem
            renderTrigger={(label, onPress) => (
              <Button variant="text" label={label} onPress={onPress} />
            )}
          />
        </StatusMessage>
      </ScrollingContent>
    </View>
  );
}
