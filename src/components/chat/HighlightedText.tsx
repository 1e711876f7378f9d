import type { TextSegment } from '@domain/message-search';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { AppText, type AppTextProps } from '../ui/AppText';

interface HighlightedTextProps extends Omit<AppTextProps, 'children'> {
  segments: TextSegment[];
}

export function HighlightedText({ segments, ...textProps }: HighlightedTextProps): ReactNode {
  return (
    <AppText {...textProps}>
      {segments.map(({ text, isMatch }, index) =>
        isMatch ? (
          <AppText
            key={index}
            variant={textProps.variant}
            weight="bold"
            color="accent"
            // On one line, the background of a truncated match would cover the ellipsis.
            style={textProps.numberOfLines !== 1 && styles.match}
          >
            {text}
          </AppText>
        ) : (
          text
        ),
      )}
    </AppText>
  );
}

const styles = StyleSheet.create((theme) => ({
  match: { backgroundColor: theme.colors.accentContainer },
}));
