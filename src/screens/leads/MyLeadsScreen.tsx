import { FlashList } from '@shopify/flash-list';
import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAdapters } from '../../adapters/AdaptersContext';
import { exportLeads } from '../../api/leads';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Chip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { IconWell } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { SecondaryButton } from '../../components/SecondaryButton';
import { spacing } from '../../constants/theme';
import type { LeadEntry } from '../../domain/leads';
import { normalizeText } from '../../domain/searchAttendees';
import { useAction } from '../../hooks/useAction';
import { useRefresh } from '../../hooks/useRefresh';
import { joinDetails } from '../../i18n/formatText';
import { useEvent } from '../../navigation/EventContext';
import type { EventScreenProps } from '../../navigation/types';
import { useIsOnline } from '../../stores/network';
import { describeLead, getLeadName } from './describeLead';
import { LeadSheet } from './LeadSheet';
import { useLeadEntries } from './useLeadEntries';

export function MyLeadsScreen({ navigation }: EventScreenProps<'MyLeads'>) {
  const { t } = useTranslation();
  const event = useEvent();
  const { shareFile } = useAdapters();
  const isOnline = useIsOnline();
  const { query, entries } = useLeadEntries();
  const refresh = useRefresh(query.refetch);
  const [searchText, setSearchText] = useState('');
  const [openEntry, setOpenEntry] = useState<LeadEntry | null>(null);
  const csvExport = useAction(async () => shareFile(await exportLeads(event.id)));

  return (
    <Screen
      title={t('sponsors.myLeads')}
      isScrollable={entries.length === 0}
      offlineMessage={t('sponsors.leadsOffline')}
      footer={
        <ButtonRow>
          <Button label={t('sponsors.scanBadge')} icon="scan-line" onPress={navigation.goBack} />
          <SecondaryButton
            label={t('sponsors.export')}
            icon="share"
            isDisabled={!isOnline || !query.data?.leads.length}
            isLoading={csvExport.isRunning}
            onPress={csvExport.run}
          />
        </ButtonRow>
      }
    >
      {entries.length === 0 ? (
        <QueryView query={query}>
          {() => (
            <EmptyState
              icon="contact"
              title={t('sponsors.noLeadsTitle')}
              message={t('sponsors.noLeadsMessage')}
            />
          )}
        </QueryView>
      ) : (
        <>
          <View style={styles.search}>
            <SearchField
              placeholder={t('sponsors.searchLeads')}
              value={searchText}
              onChangeText={setSearchText}
            />
          </View>
          <FlashList
            data={searchLeads(entries, searchText)}
            keyExtractor={({ key }) => key}
            renderItem={({ item }) => <LeadRow entry={item} onPress={() => setOpenEntry(item)} />}
            ListEmptyComponent={
              <EmptyState
                icon="search-x"
                title={t('sponsors.noMatchTitle')}
                message={t('sponsors.noMatchMessage')}
              />
            }
            contentContainerStyle={styles.list}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            {...refresh}
          />
        </>
      )}
      {openEntry && <LeadSheet entry={openEntry} onClose={() => setOpenEntry(null)} />}
    </Screen>
  );
}

function LeadRow({ entry, onPress }: { entry: LeadEntry; onPress(): void }) {
  const { t } = useTranslation();
  const ratingChip = entry.rating && (
    <Chip tone="accent" icon="star" label={String(entry.rating)} />
  );
  return (
    <ListRow
      title={getLeadName(entry)}
      subtitle={joinDetails(describeLead(entry), entry.note)}
      leading={entry.lead ? <Avatar name={entry.lead.name} /> : <IconWell name="qr-code" />}
      trailing={
        entry.isQueued ? (
          <Chip tone="warning" icon="clock" label={t('sponsors.waiting')} />
        ) : (
          ratingChip
        )
      }
      onPress={onPress}
    />
  );
}

function searchLeads(entries: LeadEntry[], searchText: string): LeadEntry[] {
  const words = normalizeText(searchText).split(' ');
  return entries.filter(({ lead, note }) => {
    const text = normalizeText([lead?.name, lead?.company, lead?.email, note].join(' '));
    return words.every(word => text.includes(word));
  });
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter, paddingBottom: 8 },
  list: { paddingHorizontal: spacing.gutter },
});
