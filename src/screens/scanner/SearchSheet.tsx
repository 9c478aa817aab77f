import { FlashList } from '@shopify/flash-list';
import React, { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, type TextInput, View } from 'react-native';
import type { Attendee } from '../../api/types';
import { AttendeeRow } from '../../components/AttendeeRow';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { type ScanCardContent, ScanResultCard } from '../../components/scanning/ScanResultCard';
import { SearchField } from '../../components/SearchField';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { colors, spacing } from '../../constants/theme';
import { hasAttended, isCancelled } from '../../domain/attendees';
import { type ParsedPayload, parseTypedCode } from '../../domain/passCodes';
import { useAttendeeSearch } from '../../hooks/useAttendeeSearch';
import { useEvent } from '../../navigation/EventContext';
import { useIsListComplete } from '../../sync/hooks';

interface SearchSheetProps {
  /** The result of the last scan, which shows here after a typed code. */
  card: ScanCardContent | undefined;
  onCheckIn(payload: ParsedPayload): void;
  onWalkIn(): void;
  onClose(): void;
}

export function SearchSheet({ card, onCheckIn, onWalkIn, onClose }: SearchSheetProps) {
  const { t } = useTranslation();
  const event = useEvent();
  const isListComplete = useIsListComplete();
  const field = useRef<TextInput>(null);
  const [query, setQuery] = useState('');
  const [hasTypedCode, setHasTypedCode] = useState(false);
  const typedCode = parseTypedCode(query, event.id);
  const { matches, isApproximate, isPending } = useAttendeeSearch(query);

  /** The sheet stays open with the field focused, ready for a keyboard scanner's next code. */
  function submitText(text: string): void {
    const payload = parseTypedCode(text, event.id);
    if (payload) {
      setQuery('');
      setHasTypedCode(true);
      onCheckIn(payload);
    }
  }

  const checkInAttendee = useCallback(
    ({ passCode }: Attendee) => {
      onClose();
      onCheckIn({ passCode });
    },
    [onCheckIn, onClose],
  );

  function renderEmptyState() {
    if (typedCode) {
      return (
        <EmptyState
          icon="keyboard"
          title={t('scanner.codeTitle')}
          message={t('scanner.codeMessage')}
        />
      );
    }
    if (!isListComplete) {
      const message = t('scanner.listIncompleteDetail');
      return (
        <EmptyState icon="cloud-download" title={t('scanner.listIncomplete')} message={message} />
      );
    }
    return (
      <EmptyState
        icon="search-x"
        title={t('scanner.noMatchTitle')}
        message={t('scanner.noMatchMessage')}
      >
        <Button label={t('common.walkIn')} icon="user-plus" variant="outlined" onPress={onWalkIn} />
      </EmptyState>
    );
  }

  return (
    <Sheet
      title={t('scanner.searchTitle')}
      isScrollable={false}
      onShown={() => field.current?.focus()}
      onClose={onClose}
    >
      <View style={styles.search}>
        <SearchField
          ref={field}
          placeholder={t('scanner.searchPlaceholder')}
          value={query}
          onChangeText={setQuery}
          // A keyboard scanner sends Enter before the last characters have reached the state.
          onSubmitEditing={({ nativeEvent }) => submitText(nativeEvent.text)}
          blurOnSubmit={false}
        />
        {isApproximate && matches.length > 0 && (
          <Text variant="detail" color={colors.textSecondary}>
            {t('scanner.similarNames')}
          </Text>
        )}
      </View>
      {hasTypedCode && query === '' ? (
        <ScrollView contentContainerStyle={styles.list}>
          {card && <ScanResultCard {...card} />}
        </ScrollView>
      ) : (
        <FlashList
          data={matches}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <AttendeeRow
              event={event}
              attendee={item}
              trailing={isExpected(item) ? CHECK_IN_CHIP : undefined}
              onPress={checkInAttendee}
            />
          )}
          ListEmptyComponent={isPending && !typedCode ? null : renderEmptyState()}
          contentContainerStyle={styles.list}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
        />
      )}
    </Sheet>
  );
}

function isExpected(attendee: Attendee): boolean {
  return !hasAttended(attendee) && !isCancelled(attendee) && attendee.paymentStatus !== 'pending';
}

function CheckInChip() {
  const { t } = useTranslation();
  return <Chip tone="accent" icon="log-in" label={t('scanner.checkIn')} />;
}

/** One element for all rows, so that a memoized row does not render again. */
const CHECK_IN_CHIP = <CheckInChip />;

const styles = StyleSheet.create({
  search: { gap: 8, paddingHorizontal: spacing.gutter, paddingBottom: 8 },
  list: { paddingHorizontal: spacing.gutter },
});
