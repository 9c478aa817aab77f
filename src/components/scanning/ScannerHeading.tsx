import { useNavigation } from '@react-navigation/native';
import React, { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, sizes } from '../../constants/theme';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { joinDetails } from '../../i18n/formatText';
import { useSyncSummary } from '../../sync/hooks';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface ScannerHeadingProps {
  title: string;
  isDownloading?: boolean;
}

/** A scanner's title above the state of the queue. It opens Sync status. */
export const ScannerHeading = memo(({ title, isDownloading }: ScannerHeadingProps) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowWindow();
  const { connection, pendingCount, failedCount } = useSyncSummary();
  const isOnline = connection === 'online';
  const isIdle = isOnline && pendingCount + failedCount === 0;
  const status = joinDetails(
    t(`common.sync.${connection}`),
    failedCount > 0 && t('common.sync.failed', { count: failedCount }),
    pendingCount > 0 && t('scanner.waiting', { count: pendingCount }),
    isIdle && t(isDownloading ? 'scanner.downloading' : 'scanner.synced'),
  );
  return (
    <Touchable onPress={() => navigation.navigate('SyncStatus')} style={styles.heading}>
      <Text
        variant={isNarrow ? 'bodyStrong' : 'header'}
        color={colors.textInverse}
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
      >
        {title}
      </Text>
      <View style={styles.status}>
        <Icon
          name={isOnline ? 'wifi' : 'wifi-off'}
          size={13}
          color={isOnline ? colors.textInverse : colors.caution}
        />
        <Text
          variant="caption"
          color={colors.textInverse}
          maxFontSizeMultiplier={1.4}
          style={styles.statusText}
        >
          {status}
        </Text>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  heading: { flex: 1, justifyContent: 'center', minHeight: sizes.touchTarget },
  status: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  statusText: { flexShrink: 1 },
});
