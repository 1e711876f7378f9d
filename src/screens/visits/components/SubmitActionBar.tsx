import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Notice } from '@/components/feedback/Notice';
import { ActionBar } from '@/components/layout/ActionBar';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/screens/shared/ErrorNotice';
import type { Action } from '@/screens/shared/useAction';

interface SubmitActionBarProps {
  label: string;
  /** Its failure appears above the button, so it must use the "inline" error display. */
  action: Action;
  isValid?: boolean;
  /** Set this while the visit has a later version than the one that the form shows. */
  onShowLatest?: () => void;
}

/** The submit button of a form that requests or changes a visit. */
export function SubmitActionBar(props: SubmitActionBarProps): ReactNode {
  const { label, action, isValid = true, onShowLatest } = props;
  const { t } = useTranslation();
  const isOutdated = onShowLatest !== undefined;
  return (
    <ActionBar>
      <View style={styles.content}>
        {isOutdated && (
          <>
            <Notice icon="update" tone="warning" message={t('errors.visit-changed')} />
            <Button
              label={t('visits.showLatest')}
              variant="secondary"
              onPress={() => {
                action.clearError();
                onShowLatest();
              }}
            />
          </>
        )}
        {action.errorMessage !== null && !isOutdated && (
          <ErrorNotice message={action.errorMessage} />
        )}
        <Button
          label={label}
          isBusy={action.isRunning}
          isDisabled={!isValid || isOutdated}
          onPress={action.run}
        />
      </View>
    </ActionBar>
  );
}

const styles = StyleSheet.create({ content: { flex: 1, gap: 8 } });
