import type { DraftIssue } from '@domain/provider-draft';
import { useValue } from '@legendapp/state/react';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Notice } from '@/components/feedback/Notice';
import { SCREEN_MARGIN } from '@/constants/layout';
import { useApplication } from '@/state/application/application.context';
import { useSession } from '@/state/session/session.context';

/** Returns one sentence for each kind of issue, which names its fields. */
function describeIssues(t: TFunction, issues: DraftIssue[]): string {
  const sentences = (['missing', 'invalid'] as const).flatMap((kind) => {
    const names = issues
      .filter((issue) => issue.kind === kind)
      .map(({ field }) => t(`business.${field}Field`));
    const lastItem = names.pop();
    if (lastItem === undefined) return [];
    const items = names.join(t('business.listSeparator'));
    const fields = items === '' ? lastItem : t('business.listEnd', { items, lastItem });
    return t(`business.${kind}Fields`, { fields });
  });
  return sentences.join(' ');
}

/** Shows the most urgent condition of the editor, above its scrolling form. */
export function EditorNotice({ issues }: { issues: DraftIssue[] }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useValue(useApplication().deviceStatus.isOnline$);
  const hasUnpublishedChanges = useValue(useSession().business.hasUnpublishedChanges);

  function renderNotice(): ReactNode {
    if (issues.length > 0) {
      return (
        <Notice icon="alert-circle-outline" tone="error" message={describeIssues(t, issues)} />
      );
    }
    if (!isOnline) {
      return <Notice icon="cloud-off-outline" tone="warning" message={t('business.offline')} />;
    }
    if (!hasUnpublishedChanges) return null;
    return (
      <Notice icon="progress-upload" tone="warning" message={t('business.unpublishedChanges')} />
    );
  }

  const notice = renderNotice();
  return notice && <View style={styles.container}>{notice}</View>;
}

const styles = StyleSheet.create({
  container: { paddingBottom: 8, paddingHorizontal: SCREEN_MARGIN },
});
