import * as Linking from 'expo-linking';
import { tokenize } from 'linkifyjs';
import { type ReactNode, use } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '../ui/AppText';
import { LongPressContext } from '../ui/long-press.context';

// Other schemes, such as file:, could open something that the sender should not reach.
const ALLOWED_URL_PATTERN = /^(https?|mailto):/i;

function openUrl(url: string): void {
  // The call rejects if the phone has no app for the URL, and the text then stays as it is.
  Linking.openURL(url).catch(() => undefined);
}

/** Text in which web and email addresses can be tapped. */
export function LinkedText({ text }: { text: string }): ReactNode {
  const onLongPress = use(LongPressContext);
  return (
    <AppText>
      {tokenize(text).map((token, index) => {
        const url = token.toHref('https');
        if (!token.isLink || !ALLOWED_URL_PATTERN.test(url)) return token.toString();
        return (
          <AppText
            key={index}
            role="link"
            color="accent"
            onPress={() => openUrl(url)}
            onLongPress={onLongPress}
            style={styles.link}
          >
            {token.toString()}
          </AppText>
        );
      })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
