import type {Coordinates} from './cell';
import countryCentres from './countryCentres.json';

// A principal city per country, as [lat, lon], based on the public-domain IANA time zone database.
const CENTRES: Partial<Record<string, number[]>> = countryCentres;

/** `countryCode` is ISO 3166-1 alpha-2. An unknown code gives London. */
export function getCountryCentre(countryCode: string): Coordinates {
  const [lat, lon] = CENTRES[countryCode.toUpperCase()] ?? countryCentres.GB;
  return {lat, lon};
}
