import React, { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import type { Option } from '../../components/ChoiceChips';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { SearchField } from '../../components/SearchField';
import { Sheet } from '../../components/Sheet';
import { colors, spacing } from '../../constants/theme';
import { normalizeText } from '../../domain/searchAttendees';

interface SearchSheetProps {
  title: string;
  placeholder: string;
  onClose(): void;
  children(query: string): ReactNode;
}

/** A full-height sheet with a search field above a long list. */
export function SearchSheet({ title, placeholder, onClose, children }: SearchSheetProps) {
  const [query, setQuery] = useState('');
  return (
    <Sheet title={title} isScrollable={false} onClose={onClose}>
      <View style={styles.content}>
        <SearchField placeholder={placeholder} value={query} onChangeText={setQuery} />
        {children(query.trim())}
      </View>
    </Sheet>
  );
}

export interface SearchOption<Value> extends Option<Value> {
  /** Matched by a search, besides the label and the description. */
  keywords?: string[];
  isSelected: boolean;
}

interface OptionListProps<Value> {
  options: SearchOption<Value>[];
  query: string;
  onSelect(value: Value): void;
}

/** The options that contain each word of `query`. The selected one and label matches come first. */
export function OptionList<Value>({ options, query, onSelect }: OptionListProps<Value>) {
  const searchText = normalizeText(query);
  const getRank = ({ label, isSelected }: SearchOption<Value>) =>
    Number(isSelected) + Number(normalizeText(label).startsWith(searchText));
  const matches = options
    .filter(({ label, description, keywords = [] }) => {
      const text = normalizeText([label, description, ...keywords].join(' '));
      return searchText.split(' ').every(word => text.includes(word));
    })
    .sort((a, b) => getRank(b) - getRank(a) || (a.label < b.label ? -1 : 1));
  return (
    <FlatList
      data={matches}
      keyboardShouldPersistTaps="handled"
      renderItem={({ item }) => <OptionRow {...item} onPress={() => onSelect(item.value)} />}
      ListEmptyComponent={<NoMatches query={query} />}
    />
  );
}

interface OptionRowProps {
  label: string;
  description?: string;
  isSelected: boolean;
  onPress(): void;
}

export function OptionRow({ label, description, isSelected, onPress }: OptionRowProps) {
  const trailing = isSelected && <Icon name="check" color={colors.accentText} />;
  return <ListRow title={label} subtitle={description} trailing={trailing} onPress={onPress} />;
}

export function NoMatches({ query }: { query: string }) {
  const { t } = useTranslation();
  const message = t('eventSetup.noMatchMessage', { query });
  return <EmptyState icon="search-x" title={t('eventSetup.noMatchTitle')} message={message} />;
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: 4, paddingHorizontal: spacing.gutter },
});
