export { CountryScreen as default } from '@/screens/country/CountryScreen';
