import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCopyText } from '../../hooks/useCopyText';
import { useIsShortLayout } from '../../hooks/useLayoutSize';
import { GUTTER, MAX_CONTENT_WIDTH, RADIUS } from '../../theme/metrics';
import { createCardStyle, createStylesHook, usePalette } from '../../theme/styles';

const SCHEME = 'http://';
const CARD_PADDING = 4;
const MAX_FONT_SIZE = 36;

/** The scheme is set smaller, which leaves the line to the part that changes. */
const SCHEME_SCALE = 0.55;

/** Upper bounds, in em, for bold San Francisco and Roboto with the letter spacing below. */
const GLYPH_WIDTHS = { digit: 0.63, separator: 0.27, scheme: 2.8 };
const LETTER_SPACING_EM = -0.03;

/** The largest font size at which the address fits on one line of `availableWidth`. */
function fitFontSize(host: string, availableWidth: number): number {
  const digitCount = host.replace(/\D/g, '').length;
  const widthEm =
    digitCount * GLYPH_WIDTHS.digit +
    (host.length - digitCount) * GLYPH_WIDTHS.separator +
    SCHEME_SCALE * GLYPH_WIDTHS.scheme;
  return Math.min(MAX_FONT_SIZE, availableWidth / widthEm);
}

export function AddressCard({ host }: { host: string }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const styles = useStyles();
  const copyText = useCopyText();
  const { width } = useWindowDimensions();
  const isShort = useIsShortLayout();
  const fontSize = fitFontSize(
    host,
    Math.min(width, MAX_CONTENT_WIDTH) - 2 * (GUTTER + CARD_PADDING),
  );
  const url = `${SCHEME}${host}`;
  useAnnouncement(`${t('share.address.hint')}: ${url}`);

  return (
    <View style={styles.card}>
      <AppText variant="bodySmall" color="secondaryText" isCentered>
        {t('share.address.hint')}
      </AppText>
      <AppText
        variant="displaySmall"
        isCentered
        numberOfLines={1}
        // Covers a manufacturer's font that is wider than GLYPH_WIDTHS.
        adjustsFontSizeToFit
        allowFontScaling={false}
        style={[styles.address, { fontSize, letterSpacing: fontSize * LETTER_SPACING_EM }]}
      >
        <Text style={[styles.scheme, { fontSize: fontSize * SCHEME_SCALE }]}>{SCHEME}</Text>
        {host}
      </AppText>
      <View style={isShort ? styles.shortcutRow : styles.shortcutColumn}>
        <View accessible role="img" aria-label={t('share.address.qrCode')} style={styles.qrCode}>
          <QRCode
            value={url}
            size={isShort ? 72 : 128}
            color={palette.ink}
            backgroundColor={palette.paper}
          />
        </View>
        <Button
          variant="text"
          icon="copy-outline"
          style={styles.copyButton}
          label={t('share.address.copy')}
          onPress={() => copyText(url, t('share.address.copied'))}
        />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  card: {
    ...createCardStyle(palette),
    alignItems: 'center',
    padding: CARD_PADDING,
    paddingTop: 16,
    borderRadius: RADIUS.largeCard,
  },
  address: { alignSelf: 'stretch' },
  scheme: { color: palette.secondaryText, fontWeight: '500', letterSpacing: 0 },
  shortcutColumn: { alignItems: 'center', marginTop: 8 },
  shortcutRow: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    padding: 8,
    paddingTop: 0,
  },
  copyButton: { flexShrink: 1 },
  qrCode: {
    padding: 12,
    borderRadius: RADIUS.control,
    backgroundColor: palette.paper,
  },
}));
