import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { ActionBar } from '@/components/layout/ActionBar';
import { Button } from '@/components/ui/Button';

import { ErrorNotice } from './ErrorNotice';
import type { Action } from './useAction';

interface SubmitBarProps {
  label: string;
  /** Its failure appears above the button, so it must use the "inline" error display. */
  action: Action;
  isDisabled?: boolean;
  /** Appears instead of the failure. */
  notice?: ReactNode;
}

export function SubmitBar({ label, action, isDisabled, notice }: SubmitBarProps): ReactNode {
  const { errorMessage, isRunning, run } = action;
  return (
    <ActionBar>
      <View style={styles.content}>
        {notice ?? (errorMessage !== null && <ErrorNotice message={errorMessage} />)}
        <Button label={label} isBusy={isRunning} isDisabled={isDisabled} onPress={run} />
      </View>
    </ActionBar>
  );
}

const styles = StyleSheet.create({ content: { flex: 1, gap: 8 } });
