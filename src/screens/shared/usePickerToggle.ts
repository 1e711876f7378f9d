import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { Keyboard } from 'react-native';

interface PickerToggle {
  isOpen: boolean;
  togglePicker: () => void;
  closePicker: () => void;
}

export function usePickerToggle(): PickerToggle {
  const [isOpen, setIsOpen] = useState(false);
  // Android's picker is a system dialog, which would cover the screen of an incoming call.
  if (!useIsFocused() && isOpen) setIsOpen(false);

  return {
    isOpen,
    togglePicker() {
      Keyboard.dismiss();
      setIsOpen(!isOpen);
    },
    closePicker: () => setIsOpen(false),
  };
}
