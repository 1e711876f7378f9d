import { BUNDLED_CATEGORIES, getCategoryName } from '@domain/category';
import type { Language } from '@domain/language';
import { getCalendarDate } from '@domain/promotion';
import { DAY_MS } from '@domain/time';

import { chooseFiles, PHOTO_PATH } from './attachments';
import type { Device } from './device';

/** Returns the calendar date `dayOffset` days from now, in the time zone of the test devices. */
export function getRelativeDate(dayOffset: number) {
  return getCalendarDate(new Date(Date.now() + dayOffset * DAY_MS), 'Asia/Kuala_Lumpur');
}

/** Returns 10:00 on the date of `getRelativeDate(dayOffset)`. */
export function getRelativeStartMs(dayOffset: number) {
  return Date.parse(`${getRelativeDate(dayOffset)}T10:00+08:00`);
}

export function createFillerText(length: number) {
  return ''.padEnd(length, 'Perkhidmatan paip dan pemanas air ');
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

export function selectCategory(device: Device, language: Language, categoryId: string) {
  const category = BUNDLED_CATEGORIES.find(({ id }) => id === categoryId)!;
  return selectOption(device, getCategoryName(category, language));
}

/** Selects a photo in My business, and waits until it is in the upload queue. */
export async function addBusinessPhoto(device: Device) {
  const { t, getButton } = device;
  await getButton(t('media.addPhotos')).click();
  await chooseFiles(device, t('media.chooseFromGallery'), PHOTO_PATH);
  await getButton(new RegExp(t('provider.photoLabel', { position: 1, total: 1 }))).waitFor();
}

export async function openMyBusiness({ t, getButton, openTab }: Device) {
  await openTab(t('common.settingsTab'));
  await getButton(new RegExp(t('business.title'))).click();
}
