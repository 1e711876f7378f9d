import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Notice } from '@/components/feedback/Notice';
import { ActionBar } from '@/components/layout/ActionBar';
import { Button } from '@/components/ui/Button';
import type { Action } from '@/screens/shared/useAction';

interface ChangeActionBarProps {
  label: string;
  action: Action;
  isValid: boolean;
  /** True if the visit has a later version than the one that the form shows. */
  isOutdated: boolean;
  onShowLatest: () => void;
}

/** The submit button of a form that changes a visit. */
export function ChangeActionBar(props: ChangeActionBarProps): ReactNode {
  const { label, action, isValid, isOutdated, onShowLatest } = props;
  const { t } = useTranslation();
  return (
    <ActionBar>
      <View style={styles.content}>
        {isOutdated && (
          <>
            <Notice icon="update" tone="warning" message={t('errors.visit-changed')} />
            <Button label={t('visits.showLatest')} variant="secondary" onPress={onShowLatest} />
          </>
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
