import { useValue } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { TextLink } from '@/components/ui/TextLink';
import { MAX_COMPACT_TEXT_SCALE } from '@/constants/typography';
import { useSession } from '@/state/session/session.context';

import { useEmptyResultActions } from '../empty-results.flows';

/** Says why the pins are not all the providers in the circle: an error, no match, or paging. */
export function MapNotice({ style }: { style: StyleProp<ViewStyle> }): ReactNode {
  const { t } = useTranslation();
  const { results$, getProviders, loadNextPage, retryFailedPage } = useSession().directory;
  const status = useValue(results$.status);
  const errorCode = useValue(results$.errorCode);
  const isTruncated = useValue(results$.isTruncated);
  const hasNextPage = useValue(results$.nextCursor) !== null;
  const providerCount = useValue(() => getProviders().length);
  const { widenAction, clearAction } = useEmptyResultActions();

  if (errorCode !== null) {
    return (
      <View role="alert" style={[style, styles.block]}>
        <AppText maxFontSizeMultiplier={MAX_COMPACT_TEXT_SCALE} weight="semibold">
          {t('directory.loadFailedTitle')}
        </AppText>
        <AppText
          maxFontSizeMultiplier={MAX_COMPACT_TEXT_SCALE}
          variant="secondary"
          color="foregroundMuted"
        >
          {t(`errors.${errorCode}`)}
        </AppText>
        <View style={styles.actions}>
          <Chip
            icon="refresh"
            label={t('common.tryAgain')}
            onPress={() => void retryFailedPage()}
          />
        </View>
      </View>
    );
  }
  if (status === 'ready' && providerCount === 0) {
    return (
      <View role="status" style={[style, styles.block]}>
        <AppText maxFontSizeMultiplier={MAX_COMPACT_TEXT_SCALE} weight="semibold">
          {t(isTruncated ? 'directory.emptyTruncatedTitle' : 'directory.emptyTitle')}
        </AppText>
        <View style={styles.actions}>
          {widenAction && <Chip {...widenAction} />}
          {clearAction && <Chip {...clearAction} />}
        </View>
      </View>
    );
  }
  if (providerCount === 0 || !(hasNextPage || isTruncated)) return null;
  return (
    <View role="status" style={[style, styles.line]}>
      <AppText
        maxFontSizeMultiplier={MAX_COMPACT_TEXT_SCALE}
        variant="secondary"
        style={styles.lineText}
      >
        {t('directory.showingNearest', { providerCount })}
      </AppText>
      {hasNextPage && (
        <TextLink
          label={t('directory.showMore')}
          variant="secondary"
          onPress={() => void loadNextPage()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: 4, paddingBottom: 10, paddingHorizontal: 16, paddingTop: 14 },
  actions: { columnGap: 8, flexDirection: 'row', flexWrap: 'wrap' },
  line: { alignItems: 'center', flexDirection: 'row', gap: 12, paddingHorizontal: 16 },
  lineText: { flex: 1, paddingVertical: 12 },
});
