import React, { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { FlatListProps } from 'react-native';
import {
  type Country,
  CountryList,
  FlagType,
  getAllCountries,
} from 'react-native-country-picker-modal';
import { PickerField } from '../../components/form/PickerField';
import { NoMatches, OptionRow, SearchSheet } from './SearchSheet';

interface CountryFieldProps {
  value: string;
  error?: string;
  onChange(countryCode: string): void;
}

export function CountryField({ value, error, onChange }: CountryFieldProps) {
  const { t } = useTranslation();
  const [countries, setCountries] = useState<Country[]>([]);
  const [isOpen, setIsOpen] = useState(false);
  const label = t('eventSetup.fields.countryCode');

  useEffect(() => {
    // The emoji list is bundled. The library downloads any other from its author's site.
    void getAllCountries(FlagType.EMOJI).then(setCountries);
  }, []);

  function handleSelect(country: Country): void {
    setIsOpen(false);
    onChange(country.cca2);
  }

  // The library's own rows have no accessibility role and ignore the text size setting.
  function getListProps(query: string): Partial<FlatListProps<Country>> {
    return {
      renderItem: ({ item }) => (
        <OptionRow
          label={String(item.name)}
          isSelected={item.cca2 === value}
          onPress={() => handleSelect(item)}
        />
      ),
      ListEmptyComponent: <NoMatches query={query} />,
      ItemSeparatorComponent: null,
      getItemLayout: undefined,
    };
  }

  return (
    <>
      <PickerField
        label={label}
        icon="flag"
        hint={t('eventSetup.countryHint')}
        error={error}
        placeholder={t('eventSetup.countryPlaceholder')}
        valueText={countries.find(({ cca2 }) => cca2 === value)?.name.toString()}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SearchSheet
          title={label}
          placeholder={t('eventSetup.searchCountries')}
          onClose={() => setIsOpen(false)}
        >
          {query => (
            <CountryList
              withEmoji
              data={countries}
              filter={query}
              flatListProps={getListProps(query) as FlatListProps<Country>}
              onSelect={handleSelect}
            />
          )}
        </SearchSheet>
      )}
    </>
  );
}
