import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetupOptions } from '../../api/setupOptions';
import { PickerField } from '../../components/form/PickerField';
import { QueryView } from '../../components/QueryView';
import { joinDetails } from '../../i18n/formatText';
import type { EventValues } from './formValues';
import { OptionList, SearchSheet } from './SearchSheet';
import { useZoneCountryCode } from './useCountryCode';

const FALLBACK_CURRENCY = 'USD';

/** Returns the chosen currency, or else that of the event's country or time zone. */
export function useCurrency({ currency, countryCode, timeZone }: EventValues): string {
  const options = useSetupOptions().data;
  const zoneCountryCode = useZoneCountryCode(timeZone);
  const country = countryCode || zoneCountryCode;
  const localCurrency = options?.currencies.find(item => item.countryCodes.includes(country));
  return currency || (localCurrency?.code ?? FALLBACK_CURRENCY);
}

interface CurrencyFieldProps {
  value: string;
  onChange(currency: string): void;
}

export function CurrencyField({ value, onChange }: CurrencyFieldProps) {
  const { t } = useTranslation();
  const optionsQuery = useSetupOptions();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('eventSetup.fields.currency');
  const currencyName = optionsQuery.data?.currencies.find(({ code }) => code === value)?.name;
  return (
    <>
      <PickerField
        label={label}
        icon="coins"
        hint={t('eventSetup.currencyHint')}
        valueText={joinDetails(value, currencyName)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SearchSheet
          title={label}
          placeholder={t('eventSetup.searchCurrencies')}
          onClose={() => setIsOpen(false)}
        >
          {query => (
            <QueryView query={optionsQuery}>
              {({ currencies }) => (
                <OptionList
                  query={query}
                  options={currencies.map(({ code, name }) => ({
                    value: code,
                    label: code,
                    description: name,
                    isSelected: code === value,
                  }))}
                  onSelect={code => {
                    setIsOpen(false);
                    onChange(code);
                  }}
                />
              )}
            </QueryView>
          )}
        </SearchSheet>
      )}
    </>
  );
}
