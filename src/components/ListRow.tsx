import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { useIsCompactLayout } from '../hooks/useLayoutSize';
import { createCardStyle, createStylesHook } from '../theme/styles';
import type { Tone } from '../theme/tones';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

interface Props extends Pick<ComponentProps<typeof Touchable>, 'role' | 'aria-checked'> {
  icon: IconName;
  title: string;
  hint?: string;
  value?: string;
  tone?: Tone;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  onPress: () => void;
}

export function ListRow({
  icon,
  title,
  hint,
  value,
  tone,
  trailing = <Icon name="chevron-forward" color="secondaryText" />,
  onPress,
  ...accessibilityProps
}: Props): ReactNode {
  const styles = useStyles();
  const isValueBelowTitle = useIsCompactLayout();
  const secondLine = hint ?? (isValueBelowTitle ? value : undefined);
  return (
    <Touchable
      aria-label={title}
      aria-valuetext={value}
      accessibilityHint={hint}
      onPress={() => onPress()}
      style={styles.row}
      {...accessibilityProps}
    >
      <IconTile icon={icon} tone={tone} />
      <View style={styles.titles}>
        <AppText variant="labelLarge" color={tone === 'danger' ? 'dangerText' : 'text'}>
          {title}
        </AppText>
        {secondLine && (
          <AppText variant="bodySmall" color="secondaryText">
            {secondLine}
          </AppText>
        )}
      </View>
      {value && !isValueBelowTitle && <AppText color="secondaryText">{value}</AppText>}
      {trailing}
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  row: {
    ...createCardStyle(palette),
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
  titles: { flex: 1, marginLeft: 4 },
}));
