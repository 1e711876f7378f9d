import { useValue } from '@legendapp/state/react';
import { router } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { ProviderListSkeleton } from '@/components/directory/ProviderRow';
import { Banner } from '@/components/feedback/Banner';
import { EmptyView } from '@/components/feedback/EmptyView';
import { ErrorView } from '@/components/feedback/ErrorView';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import { useAction } from '@/screens/shared/useAction';
import { useSession } from '@/state/session/session.context';

import { SavedList } from './components/SavedList';

export function SavedScreen(): ReactNode {
  const { t } = useTranslation();
  const { saved } = useSession();

  useEffect(() => void saved.refreshList(), [saved]);

  return (
    <Screen hasEdgeToEdgeList>
      <StackHeader title={t('provider.savedTitle')} />
      <SavedContent />
    </Screen>
  );
}

function SavedContent(): ReactNode {
  const { t } = useTranslation();
  const { blocks, saved } = useSession();
  const list = useValue(saved.getList);
  const errorCode = useValue(saved.getLoadErrorCode);
  const blockedUserIds = useValue(blocks.listBlockedUserIds);
  const removeAction = useAction(saved.removeUnavailableProviders);

  if (list === null) {
    return errorCode === null ? (
      <ProviderListSkeleton rowCount={4} />
    ) : (
      <ErrorView
        title={t('provider.savedLoadFailedTitle')}
        errorCode={errorCode}
        onRetry={() => void saved.refreshList()}
      />
    );
  }

  const providers = list.providers.filter(({ id }) => !blockedUserIds.includes(id));
  const unavailableIds = list.unavailableIds.filter((id) => !blockedUserIds.includes(id));
  const browseAction = {
    label: t('provider.browseDirectory'),
    onPress: () => router.dismissTo('/directory'),
  };
  if (providers.length === 0 && unavailableIds.length === 0) {
    return (
      <EmptyView
        icon="bookmark-outline"
        title={t('provider.savedEmptyTitle')}
        message={t('provider.savedEmptyMessage')}
        primaryAction={browseAction}
      />
    );
  }
  return (
    <>
      {errorCode !== null && (
        <Banner icon="cloud-off-outline" tone="warning" message={t('provider.savedOutdated')} />
      )}
      {providers.length > 0 ? (
        <SavedList
          providers={providers}
          unavailableCount={unavailableIds.length}
          onRemoveUnavailable={removeAction.run}
        />
      ) : (
        <EmptyView
          icon="store-off-outline"
          title={t('provider.savedUnavailable', { count: unavailableIds.length })}
          primaryAction={browseAction}
          secondaryAction={{
            label: t('provider.unsave'),
            isBusy: removeAction.isRunning,
            onPress: removeAction.run,
          }}
        />
      )}
    </>
  );
}
