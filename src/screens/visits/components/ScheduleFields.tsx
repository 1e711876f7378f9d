import { useValue } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';
import { PickerField } from '@/components/ui/PickerField';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { DateField } from '@/screens/shared/DateField';
import { useDateFormatter } from '@/screens/shared/useDateFormatter';
import { usePickerToggle } from '@/screens/shared/usePickerToggle';
import { useApplication } from '@/state/application/application.context';

import { type Schedule, toCalendarDate, toTimeWindow } from '../schedule';
import { useTimeWindowText } from '../useTimeWindowText';

const DURATIONS_HOURS = [1, 2, 4, 8];

interface ScheduleFieldsProps {
  schedule: Schedule;
  error: string | null;
  onChange: (schedule: Schedule) => void;
}

export function ScheduleFields({ schedule, error, onChange }: ScheduleFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { theme } = useUnistyles();
  const { device, deviceStatus } = useApplication();
  const { TimePicker } = device;
  const { formatTime } = useDateFormatter();
  const todayMs = useValue(deviceStatus.todayMs$);
  const timePicker = usePickerToggle();
  const timeWindow = toTimeWindow(schedule);
  const timeWindowText = useTimeWindowText(timeWindow);

  return (
    <>
      <DateField
        label={t('visits.dayLabel')}
        date={schedule.date}
        minimumDate={toCalendarDate(todayMs)}
        onChange={(date) => onChange({ ...schedule, date })}
      />
      <PickerField
        label={t('visits.startTimeLabel')}
        icon="clock-outline"
        value={formatTime(new Date(timeWindow.startMs))}
        error={error}
        onPress={timePicker.togglePicker}
      />
      {timePicker.isOpen && (
        <TimePicker
          label={t('visits.startTimeLabel')}
          time={schedule.startTime}
          uses24HourClock={device.locale.uses24HourClock}
          theme={theme}
          onChange={(startTime) => onChange({ ...schedule, startTime })}
          onClose={timePicker.closePicker}
        />
      )}
      <View style={styles.duration}>
        <View style={styles.durationLabels}>
          <SectionLabel>{t('visits.durationLabel')}</SectionLabel>
          <AppText variant="secondary" weight="semibold" color="accent">
            {timeWindowText}
          </AppText>
        </View>
        <SegmentedControl
          label={t('visits.durationLabel')}
          options={DURATIONS_HOURS.map((hours) => ({
            value: hours,
            label: t('visits.hours', { hours }),
          }))}
          selectedValue={schedule.durationHours}
          onSelect={(durationHours) => onChange({ ...schedule, durationHours })}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  duration: { gap: 6 },
  durationLabels: {
    columnGap: 8,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});
