import { useMemo, useRef, type ReactNode } from 'react';
import { Platform, ScrollView, Text, TextInput, View, type LayoutChangeEvent } from 'react-native';

import { HighlightedText } from '../../components/documents/HighlightedText';
import { findMatches } from '../../services/search/findMatches';
import { createCardStyle, createStylesHook } from '../../theme/styles';

const LINE_HEIGHT = 22;

interface Props {
  text: string;
  query: string;
}

/** A scrolling panel of selectable text, which opens at the first match of `query`. */
export function SelectableText({ text, query }: Props): ReactNode {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const matches = useMemo(() => findMatches(text, query), [text, query]);
  const [firstMatch] = matches;
  const content = <HighlightedText text={text} matches={matches} />;

  function scrollToMatch({ nativeEvent }: LayoutChangeEvent): void {
    const y = Math.max(0, nativeEvent.layout.height - 2 * LINE_HEIGHT);
    scrollRef.current?.scrollTo({ y, animated: false });
  }

  return (
    <ScrollView ref={scrollRef} style={styles.panel} contentContainerStyle={styles.content}>
      <View>
        {firstMatch && (
          // A nested span reports no layout, so an invisible copy of the text up to it is measured.
          <Text aria-hidden onLayout={scrollToMatch} style={[styles.text, styles.measuredText]}>
            {text.slice(0, firstMatch.end)}
          </Text>
        )}
        {Platform.OS === 'ios' ? (
          // On iOS a selectable Text can only be copied whole, while a read-only input selects ranges.
          <TextInput multiline readOnly scrollEnabled={false} style={styles.text}>
            <Text>{content}</Text>
          </TextInput>
        ) : (
          <Text selectable style={styles.text}>
            {content}
          </Text>
        )}
      </View>
    </ScrollView>
  );
}

const useStyles = createStylesHook((palette) => ({
  panel: { ...createCardStyle(palette), flex: 1 },
  content: { padding: 12 },
  text: { paddingTop: 0, fontSize: 15, lineHeight: LINE_HEIGHT, color: palette.text },
  measuredText: { position: 'absolute', left: 0, right: 0, opacity: 0 },
}));
