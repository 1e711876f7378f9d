import type { DraftIssue } from '@domain/provider-draft';
import { useValue } from '@legendapp/state/react';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Notice } from '@/components/feedback/Notice';
import { SCREEN_MARGIN } from '@/constants/layout';
import { describeError } from '@/i18n/describe-error';
import { ErrorNotice } from '@/screens/shared/ErrorNotice';
import { useApplication } from '@/state/application/application.context';
import { useSession } from '@/state/session/session.context';

import type { SubmitFailure } from '../submit.flows';

/** Returns one sentence for each kind of issue, which names its fields. */
function describeIssues(t: TFunction, issues: DraftIssue[]): string {
  const sentences = (['missing', 'invalid'] as const).flatMap((kind) => {
    const names = issues
      .filter((issue) => issue.kind === kind)
      .map(({ field }) => t(`businessForm.${field}Field`));
    const lastItem = names.pop();
    if (lastItem === undefined) return [];
    const items = names.join(t('businessForm.listSeparator'));
    const fields = items === '' ? lastItem : t('businessForm.listEnd', { items, lastItem });
    return t(`businessForm.${kind}Fields`, { fields });
  });
  return sentences.join(' ');
}

function describeFailure(t: TFunction, { operation, error }: SubmitFailure): string {
  const reason = describeError(t, error);
  return t(operation === 'save' ? 'business.saveFailed' : 'business.publishFailed', { reason });
}

interface EditorNoticeProps {
  issues: DraftIssue[];
  failure: SubmitFailure | null;
  hasPendingPhotos: boolean;
}

/** Shows the editor's condition of highest priority, above its scrolling form. */
export function EditorNotice(props: EditorNoticeProps): ReactNode {
  const { issues, failure, hasPendingPhotos } = props;
  const { t } = useTranslation();
  const isOnline = useValue(useApplication().deviceStatus.isOnline$);
  const { business } = useSession();
  const hasUnpublishedChanges = useValue(business.hasUnpublishedChanges);
  const hasFailedPhoto = useValue(() =>
    business.photoQueue.listPhotos().some(({ errorCode }) => errorCode !== null),
  );

  function renderNotice(): ReactNode {
    if (issues.length > 0) {
      return <ErrorNotice message={describeIssues(t, issues)} />;
    }
    if (failure !== null) {
      return <ErrorNotice message={describeFailure(t, failure)} />;
    }
    if (!isOnline) {
      return <Notice icon="cloud-off-outline" tone="warning" message={t('business.offline')} />;
    }
    if (hasFailedPhoto) {
      return <Notice icon="image-off-outline" tone="warning" message={t('business.failedPhoto')} />;
    }
    if (hasPendingPhotos) {
      return (
        <Notice icon="progress-upload" tone="neutral" message={t('business.uploadingPhotos')} />
      );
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
