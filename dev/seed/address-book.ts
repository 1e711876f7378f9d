import { PEOPLE } from './people';

/** The preview's address book: a phone field by name. The last five people are not members. */
export const ADDRESS_BOOK: Record<string, string> = {
  'Aisyah Rahman': PEOPLE.aisyah.phone,
  'Arun Kumar': PEOPLE.arun.phone,
  'Budi Santoso': PEOPLE.budi.phone,
  'Daniel Lim': PEOPLE.daniel.phone,
  'Dewi Putri': PEOPLE.dewi.phone,
  'Hafiz Ismail': PEOPLE.hafiz.phone,
  Mak: `03-7956 1234 / ${PEOPLE.rohana.phone}`,
  'Wei Ling': PEOPLE.weiLing.phone,
  'Farah Aziz': '019-876 5432',
  'Jason Tan': '+65 8123 4567',
  'Pak Hasan': '+62 813-1122-3344',
  'Siti Nurhaliza binti Abdul Rahim (office)': '011-2345 6789',
  陈美华: '016-234 5678',
};
