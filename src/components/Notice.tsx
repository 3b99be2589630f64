import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../theme/metrics';
import { usePalette } from '../theme/styles';
import { TONE_COLORS, type Tone } from '../theme/tones';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  tone: Tone;
  title: string;
  message?: string;
  actions?: ButtonProps[];
  children?: ReactNode;
}

export function Notice({ icon, tone, title, message, actions, children }: Props): ReactNode {
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.notice, { backgroundColor: usePalette()[background] }]}>
      <Icon name={icon} color={foreground} />
      <View style={styles.body}>
        <AppText variant="titleSmall">{title}</AppText>
        {message && <AppText variant="bodySmall">{message}</AppText>}
        {children}
        {actions && (
          <View style={styles.actions}>
            {actions.map((action) => (
              <Button key={action.label} variant="text" {...action} />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 12, padding: 12, borderRadius: RADIUS.control },
  body: { flex: 1, gap: 2 },
  // The margins align the labels of the text buttons with the message.
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginLeft: -12,
    marginTop: -4,
    marginBottom: -12,
  },
});
