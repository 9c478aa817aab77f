import React, { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AttendanceMode } from '../../api/types';
import { Card } from '../../components/Card';
import { type IconName, IconWell } from '../../components/Icon';
import { Text } from '../../components/Text';
import { colors, radii, spacing, tones } from '../../constants/theme';

export const MODE_COLORS: Record<AttendanceMode, string> = {
  in_person: colors.accent,
  virtual: tones.info.text,
};

interface ReportCardProps {
  title: string;
  subtitle?: string;
  /** The card's main figure. */
  value?: string;
  isValueLarge?: boolean;
  children: ReactNode;
}

export function ReportCard({ title, subtitle, value, isValueLarge, children }: ReportCardProps) {
  return (
    <Card role="region" aria-label={title}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text variant="header" role="heading">
            {title}
          </Text>
          {subtitle && (
            <Text variant="caption" color={colors.textSecondary}>
              {subtitle}
            </Text>
          )}
        </View>
        {value && <Text variant={isValueLarge ? 'display' : 'title'}>{value}</Text>}
      </View>
      {children}
    </Card>
  );
}

/** A group of rows below a divider. */
export function CardGroup({ title, children }: { title?: string; children: ReactNode }) {
  return (
    <View style={styles.group}>
      {title && <Text variant="labelStrong">{title}</Text>}
      {children}
    </View>
  );
}

/** The body of a card that has no data. */
export function NoData({ icon, message }: { icon: IconName; message: string }) {
  return (
    <View style={styles.noData}>
      <IconWell name={icon} />
      <Text variant="detail" color={colors.textSecondary} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.grid },
  titles: { flexGrow: 1, flexShrink: 1 },
  group: {
    gap: spacing.grid,
    marginTop: 4,
    paddingTop: spacing.card,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  noData: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.grid,
    padding: spacing.grid,
    borderRadius: radii.tile,
    backgroundColor: colors.panel,
  },
  message: { flex: 1 },
});
