/** The state of a switch in Settings. */
export interface SwitchSetting {
  isEnabled: boolean;
  setEnabled: (isEnabled: boolean) => void;
}
