import type { ProviderStatus } from '@domain/provider-draft';
import { useValue } from '@legendapp/state/react';
import { router } from 'expo-router';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '@/components/layout/ActionBar';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import { Button } from '@/components/ui/Button';
import { ButtonPair } from '@/components/ui/ButtonPair';
import { IconButton } from '@/components/ui/IconButton';
import { Spinner } from '@/components/ui/Spinner';
import { Tag } from '@/components/ui/Tag';
import type { Tone } from '@/constants/colors';
import { FILL_STYLE } from '@/constants/layout';
import { useSession } from '@/state/session/session.context';

import { useLeavePrompt } from '../leave-prompt.flows';
import { useBusinessMenu } from '../menu.flows';
import { usePhotoImport } from '../photo-import.flows';
import { useSubmitFlows } from '../submit.flows';
import { BusinessForm, type BusinessFormHandle } from './BusinessForm';
import { EditorNotice } from './EditorNotice';

const MAX_STATUS_TEXT_SCALE = 1.2;

const STATUS_TONES: Record<ProviderStatus, Tone> = {
  draft: 'warning',
  published: 'accent',
  unpublished: 'neutral',
};

export function BusinessEditor(): ReactNode {
  const { t } = useTranslation();
  const { userId, business } = useSession();
  const status = useValue(business.getStatus) ?? 'draft';
  const hasFieldEdits = useValue(business.hasFieldEdits);
  const hasUnpublishedChanges = useValue(business.hasUnpublishedChanges);
  const formRef = useRef<BusinessFormHandle>(null);
  const { issues, failure, saveAction, publishAction } = useSubmitFlows(formRef);
  const photoImport = usePhotoImport();
  const hasPendingPhotos =
    useValue(() => business.photoQueue.listPhotos().length > 0) || photoImport.isImporting;
  const menu = useBusinessMenu();
  useLeavePrompt(saveAction.run);

  return (
    <Screen>
      <StackHeader
        title={t('business.title')}
        actions={
          <>
            {menu.isChangingStatus ? (
              <Spinner />
            ) : (
              <Tag
                label={t(`business.${status}Status`)}
                tone={STATUS_TONES[status]}
                maxTextScale={MAX_STATUS_TEXT_SCALE}
              />
            )}
            <IconButton
              icon="dots-vertical"
              label={t('provider.moreOptions')}
              onPress={menu.openMenu}
            />
          </>
        }
      />
      <EditorNotice issues={issues} failure={failure} hasPendingPhotos={hasPendingPhotos} />
      <BusinessForm ref={formRef} issues={issues} photoImport={photoImport} />
      <ActionBar>
        {status === 'published' && !hasUnpublishedChanges ? (
          <Button
            icon="eye-outline"
            label={t('business.viewProfile')}
            variant="secondary"
            onPress={() => router.navigate(`/provider/${userId}`)}
            style={FILL_STYLE}
          />
        ) : (
          <ButtonPair
            secondary={{
              label: t('business.saveDraft'),
              isBusy: saveAction.isRunning,
              isDisabled: !hasFieldEdits || publishAction.isRunning,
              onPress: saveAction.run,
            }}
            primary={{
              label: t(status === 'published' ? 'business.publishChanges' : 'business.publish'),
              isBusy: publishAction.isRunning,
              isDisabled: hasPendingPhotos,
              onPress: publishAction.run,
            }}
          />
        )}
      </ActionBar>
    </Screen>
  );
}
