import { useSetupOptions } from '../../api/setupOptions';
import type { EventValues } from './formValues';

/** Returns the country of `timeZone`, or an empty string while it is unknown. */
export function useZoneCountryCode(timeZone: string): string {
  const zone = useSetupOptions().data?.timeZones.find(({ name, aliases }) =>
    [name, ...aliases].includes(timeZone),
  );
  return zone?.countryCode ?? '';
}

/** Returns the country that the form shows and saves. */
export function useCountryCode({ countryCode, timeZone }: EventValues): string {
  const zoneCountryCode = useZoneCountryCode(timeZone);
  return countryCode ?? zoneCountryCode;
}
