import { formatInTimeZone, getTimezoneOffset } from 'date-fns-tz';
import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetupOptions } from '../../api/setupOptions';
import type { Schemas } from '../../api/types';
import { PickerField } from '../../components/form/PickerField';
import { QueryView } from '../../components/QueryView';
import { showErrorToast } from '../../components/toast';
import { joinDetails } from '../../i18n/formatText';
import { formatZoneName } from '../../i18n/formatTime';
import { OptionList, SearchSheet } from './SearchSheet';

type TimeZoneOption = Schemas['TimeZoneOption'];

interface TimeZoneFieldProps {
  value: string;
  /** The instant whose UTC offset the field shows. */
  instant: string;
  error?: string;
  onChange(zone: TimeZoneOption): void;
}

export function TimeZoneField({ value, instant, error, onChange }: TimeZoneFieldProps) {
  const { t } = useTranslation();
  const optionsQuery = useSetupOptions();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('eventSetup.fields.timeZone');

  function handleSelect(zone: TimeZoneOption): void {
    // The server's zone database can be newer than the phone's.
    if (Number.isNaN(getTimezoneOffset(zone.name))) {
      showErrorToast(t('eventSetup.timeZoneUnsupported'));
      return;
    }
    setIsOpen(false);
    onChange(zone);
  }

  return (
    <>
      <PickerField
        label={label}
        icon="globe"
        error={error}
        valueText={`${formatZoneName(value)} (${formatInTimeZone(instant, value, 'O')})`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SearchSheet
          title={label}
          placeholder={t('eventSetup.searchTimeZones')}
          onClose={() => setIsOpen(false)}
        >
          {query => (
            <QueryView query={optionsQuery}>
              {({ timeZones }) => (
                <OptionList
                  query={query}
                  options={timeZones.map(zone => ({
                    value: zone,
                    label: zone.name.replace(/.*\//, '').replace(/_/g, ' '),
                    description: joinDetails(zone.countryName, zone.genericName),
                    keywords: [zone.name, ...zone.aliases],
                    isSelected: zone.name === value || zone.aliases.includes(value),
                  }))}
                  onSelect={handleSelect}
                />
              )}
            </QueryView>
          )}
        </SearchSheet>
      )}
    </>
  );
}
