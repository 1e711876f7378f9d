import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

interface AndroidPickerDialogProps {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  is24Hour?: boolean;
  onSelect: (selectedDate: Date) => void;
  onClose: () => void;
}

/**
 * Opens the system dialog once per mount. The library's component reopens it whenever a callback
 * changes, which resets the user's selection.
 */
export function AndroidPickerDialog({
  onSelect,
  onClose,
  ...options
}: AndroidPickerDialogProps): null {
  const { mode } = options;

  const handleResult = useEffectEvent((selectedDate?: Date) => {
    onClose();
    if (selectedDate) onSelect(selectedDate);
  });

  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      ...options,
      onValueChange: (_event, selectedDate) => handleResult(selectedDate),
      onDismiss: () => handleResult(),
      onError: () => handleResult(),
    });
  });

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}
