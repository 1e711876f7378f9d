import type { Coordinates } from '@domain/geo';

/** The preview's default position, at the edge of SS 2. */
export const PETALING_JAYA: Coordinates = { lat: 3.1135, lng: 101.6165 };

/** The approximate centers of the areas in which seeded providers work. */
export const AREAS = {
  'SS 2': { lat: 3.118, lng: 101.6221 },
  'Taman Paramount': { lat: 3.1055, lng: 101.6262 },
  'Sea Park': { lat: 3.1098, lng: 101.6215 },
  'Seksyen 17': { lat: 3.1285, lng: 101.6348 },
  'Seksyen 14': { lat: 3.1095, lng: 101.6365 },
  'Damansara Jaya': { lat: 3.1275, lng: 101.6165 },
  'Damansara Utama': { lat: 3.1355, lng: 101.6225 },
  'Kelana Jaya': { lat: 3.1035, lng: 101.5985 },
  'Taman Megah': { lat: 3.1145, lng: 101.6122 },
  'Bandar Utama': { lat: 3.1465, lng: 101.6105 },
  'Ara Damansara': { lat: 3.1165, lng: 101.5815 },
  'PJ Old Town': { lat: 3.0865, lng: 101.6455 },
  'Sungai Way': { lat: 3.0868, lng: 101.6212 },
  'Kota Damansara': { lat: 3.1555, lng: 101.5865 },
  'Subang Jaya': { lat: 3.0755, lng: 101.5885 },
  Bangsar: { lat: 3.1305, lng: 101.6712 },
  'Shah Alam': { lat: 3.0735, lng: 101.5185 },
  Menteng: { lat: -6.1955, lng: 106.8325 },
  Tebet: { lat: -6.2265, lng: 106.8525 },
  Setiabudi: { lat: -6.2155, lng: 106.8285 },
  Kemang: { lat: -6.2605, lng: 106.8145 },
  'Tanah Abang': { lat: -6.2025, lng: 106.8115 },
  Cikini: { lat: -6.1915, lng: 106.8395 },
  Matraman: { lat: -6.2035, lng: 106.8615 },
  'Kebayoran Baru': { lat: -6.2425, lng: 106.7995 },
} satisfies Record<string, Coordinates>;
