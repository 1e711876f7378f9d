import { getCalendarDate } from '@domain/promotion';
import { DAY_MS } from '@domain/time';

import type { Device } from './device';

/** Returns the calendar date `dayOffset` days from now, in the time zone of the test devices. */
export function getRelativeDate(dayOffset: number) {
  return getCalendarDate(new Date(Date.now() + dayOffset * DAY_MS), 'Asia/Kuala_Lumpur');
}

export function getTextField({ page }: Device, label: string) {
  return page.getByRole('textbox', { name: label, exact: true });
}

/** The accessible name of a picker field is its label, a comma and its value. */
export function getPickerField({ getButton }: Device, label: string) {
  return getButton(new RegExp(`^${label}, `));
}

/** Selects an option in the open sheet. */
export function selectOption({ page }: Device, name: string | RegExp) {
  return page.getByRole('dialog').getByRole('radio', { name, exact: true }).click();
}

export async function openMyBusiness({ t, getButton, openTab }: Device) {
  await openTab(t('common.settingsTab'));
  await getButton(new RegExp(t('business.title'))).click();
}
