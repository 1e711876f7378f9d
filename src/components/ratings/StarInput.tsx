import { STAR_VALUES, type Stars } from '@domain/review';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '../ui/AppText';
import { playHaptic } from '../ui/haptics';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface StarInputProps {
  stars: Stars | null;
  onChange: (stars: Stars) => void;
}

export function StarInput({ stars, onChange }: StarInputProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.input}>
      <View role="radiogroup" aria-label={t('reviews.yourRating')} style={styles.stars}>
        {STAR_VALUES.map((starValue) => {
          const isFilled = stars !== null && starValue <= stars;
          return (
            <Touchable
              key={starValue}
              role="radio"
              aria-label={t('reviews.stars', { count: starValue })}
              aria-checked={starValue === stars}
              onPress={() => {
                playHaptic('selection');
                onChange(starValue);
              }}
              style={styles.star}
            >
              <Icon
                name={isFilled ? 'star' : 'star-outline'}
                size={44}
                color={isFilled ? 'star' : 'foregroundMuted'}
              />
            </Touchable>
          );
        })}
      </View>
      <AppText weight="semibold" color={stars === null ? 'foregroundMuted' : 'foreground'}>
        {t(stars === null ? 'reviews.tapToRate' : `reviews.starLabel${stars}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  input: { alignItems: 'center', gap: 4 },
  stars: { flexDirection: 'row' },
  star: { padding: 4 },
});
