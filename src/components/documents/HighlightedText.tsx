import { Fragment, type ReactNode } from 'react';
import { Text } from 'react-native';

import type { TextRange } from '../../services/search/findMatches';
import { createStylesHook } from '../../theme/styles';

interface Props {
  text: string;
  matches: readonly TextRange[];
}

/** The content of a text element, with `matches` highlighted. */
export function HighlightedText({ text, matches }: Props): ReactNode {
  const styles = useStyles();
  return (
    <>
      {matches.map(({ start, end }, index) => (
        <Fragment key={start}>
          {text.slice(matches[index - 1]?.end ?? 0, start)}
          <Text testID="search-match" style={styles.match}>
            {text.slice(start, end)}
          </Text>
        </Fragment>
      ))}
      {text.slice(matches.at(-1)?.end ?? 0)}
    </>
  );
}

const useStyles = createStylesHook((palette) => ({
  match: { backgroundColor: palette.highlight, color: palette.onHighlight, fontWeight: '600' },
}));
