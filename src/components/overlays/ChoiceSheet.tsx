import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { ListRow, type ListRowProps } from '../ui/ListRow';
import { ModalLayer } from './ModalLayer';
import { Sheet } from './Sheet';

export interface Choice<Value extends string> extends Pick<
  ListRowProps,
  'label' | 'maxLabelLines' | 'description' | 'icon' | 'isDestructive'
> {
  value: Value;
}

export interface ChoiceSheetProps<Value extends string> {
  title: string;
  choices: Choice<Value>[];
  /** Omit this for a menu of actions. */
  selectedValue?: Value;
  onClose: (value: Value | null) => void;
}

export function ChoiceSheet<Value extends string>({
  title,
  choices,
  selectedValue,
  onClose,
}: ChoiceSheetProps<Value>): ReactNode {
  const dismissSheet = (): void => onClose(null);
  return (
    <ModalLayer label={title} onRequestClose={dismissSheet}>
      <Sheet title={title} onDismiss={dismissSheet}>
        <ScrollView contentContainerStyle={styles.choices}>
          {choices.map(({ value, ...rowProps }) => (
            <ListRow
              key={value}
              {...rowProps}
              isSelected={selectedValue === undefined ? undefined : value === selectedValue}
              onPress={() => onClose(value)}
            />
          ))}
        </ScrollView>
      </Sheet>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({ choices: { paddingHorizontal: 4 } });
