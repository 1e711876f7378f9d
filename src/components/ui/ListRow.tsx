import type { ReactNode } from 'react';
import { type AccessibilityProps, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { RADII, WRAPPING_FILL_STYLE } from '@/constants/layout';
import { MAX_ROW_TEXT_SCALE } from '@/constants/typography';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface ListRowProps extends Pick<AccessibilityProps, 'role' | 'aria-checked'> {
  label: string;
  onPress: () => void;
  /** A longer label ends in an ellipsis. There is no limit by default. */
  maxLabelLines?: number;
  maxTextScale?: number;
  description?: string;
  icon?: IconName;
  /** Content before the label that is not an icon, such as an avatar. */
  leading?: ReactNode;
  /** Appears after the label, or below it if the two do not fit on one line. */
  value?: string;
  trailing?: ReactNode;
  hasChevron?: boolean;
  /** Set this on a row that is one of several options, and omit it on one that is an action. */
  isSelected?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

export function ListRow({
  label,
  onPress,
  maxLabelLines,
  maxTextScale = MAX_ROW_TEXT_SCALE,
  description,
  icon,
  leading,
  value,
  trailing,
  hasChevron = false,
  isSelected,
  isDestructive = false,
  role,
  'aria-checked': isChecked,
  isDisabled = false,
}: ListRowProps): ReactNode {
  const enabledColor = isDestructive ? 'error' : 'foreground';
  const color = isDisabled ? 'foregroundMuted' : enabledColor;
  return (
    <Touchable
      role={role ?? (isSelected === undefined ? 'button' : 'radio')}
      aria-checked={isChecked ?? isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      {icon ? <Icon name={icon} color={color} /> : leading}
      <View style={styles.text}>
        <View style={WRAPPING_FILL_STYLE}>
          <AppText
            color={color}
            weight={isSelected ? 'semibold' : 'regular'}
            numberOfLines={maxLabelLines}
            maxFontSizeMultiplier={maxTextScale}
          >
            {label}
          </AppText>
          {description !== undefined && (
            <AppText
              variant="secondary"
              color="foregroundMuted"
              maxFontSizeMultiplier={maxTextScale}
            >
              {description}
            </AppText>
          )}
        </View>
        {value !== undefined && (
          <AppText variant="secondary" color="foregroundMuted" maxFontSizeMultiplier={maxTextScale}>
            {value}
          </AppText>
        )}
      </View>
      {trailing}
      {isSelected && <Icon name="check-circle" color="accent" />}
      {hasChevron && <Icon name="chevron-right" size={22} color="foregroundMuted" />}
    </Touchable>
  );
}

/** A card that holds related rows. */
export function ListGroup({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create((theme) => ({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 12,
    minHeight: 52,
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
  text: { alignItems: 'center', columnGap: 12, flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
  group: { backgroundColor: theme.colors.surface, borderRadius: RADII.card },
}));
