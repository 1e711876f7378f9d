import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { useUnistyles } from 'react-native-unistyles';

import { PickerField } from '@/components/ui/PickerField';
import { useLanguage } from '@/i18n/useLanguage';
import type { DatePickerProps } from '@/platform/date-picker/date-picker';
import { useDateFormatter } from '@/screens/shared/useDateFormatter';
import { usePickerToggle } from '@/screens/shared/usePickerToggle';
import { useApplication } from '@/state/application/application.context';

type DateFieldProps = Pick<DatePickerProps, 'label' | 'date' | 'minimumDate' | 'onChange'>;

export function DateField(props: DateFieldProps): ReactNode {
  const { DatePicker } = useApplication().device;
  const { theme } = useUnistyles();
  const language = useLanguage();
  const { formatDate } = useDateFormatter();
  const { isOpen, togglePicker, closePicker } = usePickerToggle();

  return (
    <>
      <PickerField
        label={props.label}
        icon="calendar-outline"
        value={formatDate(parseISO(props.date))}
        onPress={togglePicker}
      />
      {isOpen && <DatePicker {...props} language={language} theme={theme} onClose={closePicker} />}
    </>
  );
}
