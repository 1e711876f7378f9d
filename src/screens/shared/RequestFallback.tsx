import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { ErrorView } from '@/components/feedback/ErrorView';
import { Skeleton, SkeletonBlock } from '@/components/feedback/Skeleton';
import { StackHeader } from '@/components/layout/StackHeader';
import { RADII, SCREEN_MARGIN } from '@/constants/layout';

import type { RequestResult } from './useRequest';

interface RequestFallbackProps {
  request: RequestResult<unknown> & { retry: () => void };
  errorTitle: string;
}

/** The header and content of a form whose request is loading or has failed. */
export function RequestFallback({ request, errorTitle }: RequestFallbackProps): ReactNode {
  return (
    <>
      <StackHeader />
      {request.status === 'error' ? (
        <ErrorView title={errorTitle} errorCode={request.errorCode} onRetry={request.retry} />
      ) : (
        <Skeleton>
          <View style={styles.fields}>
            <SkeletonBlock width="40%" height={16} />
            <SkeletonBlock width="100%" height={52} radius={RADII.field} />
            <SkeletonBlock width="30%" height={16} />
            <SkeletonBlock width="100%" height={96} radius={RADII.field} />
          </View>
        </Skeleton>
      )}
    </>
  );
}

const styles = StyleSheet.create({ fields: { gap: 14, padding: SCREEN_MARGIN } });
