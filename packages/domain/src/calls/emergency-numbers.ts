const UNIVERSAL_NUMBERS = ['112', '911'];

const NUMBERS_BY_COUNTRY: Readonly<Record<string, readonly string[]>> = {
  AT: ['122', '133', '144'],
  AU: ['000'],
  BR: ['190', '192', '193'],
  CH: ['117', '118', '144'],
  DE: ['110'],
  FR: ['15', '17', '18'],
  GB: ['999'],
  IE: ['999'],
  JP: ['110', '119'],
  NO: ['110', '113'],
  NZ: ['111'],
};

/** `additionalNumbers` is the administrator's list, with any separator. */
export function listEmergencyNumbers(country: string, additionalNumbers: string): string[] {
  return [
    ...UNIVERSAL_NUMBERS,
    ...(NUMBERS_BY_COUNTRY[country] ?? []),
    ...(additionalNumbers.match(/\d+/g) ?? []),
  ];
}
