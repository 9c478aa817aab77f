import React from 'react';
import { StyleSheet, View } from 'react-native';
import type { ScanTone } from '../../adapters/types';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import { ButtonRow } from '../ButtonRow';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export const SCAN_CARD_MIN_HEIGHT = 216;
const LONG_NAME_LENGTH = 28;

export interface ScanCardContent {
  tone: ScanTone;
  title: string;
  name?: string;
  detail: string;
  /** The attendee's note for staff. */
  note?: string;
}

export interface ScanCardAction {
  icon: IconName;
  label: string;
  onPress(): void;
}

const APPEARANCES = {
  accepted: { background: colors.success, text: colors.textInverse, icon: 'check' },
  duplicate: { background: colors.caution, text: colors.text, icon: 'triangle-alert' },
  rejected: { background: colors.danger, text: colors.textInverse, icon: 'x' },
} as const;

interface ScanResultCardProps extends ScanCardContent {
  actions?: readonly ScanCardAction[];
}

export function ScanResultCard({
  tone,
  title,
  name,
  detail,
  note,
  actions = [],
}: ScanResultCardProps) {
  const { background, text, icon } = APPEARANCES[tone];
  const actionBackground = tone === 'duplicate' ? colors.lightOverlay : colors.darkOverlay;
  return (
    <View testID={`scan-card-${tone}`} style={[styles.card, { backgroundColor: background }]}>
      <View style={styles.heading}>
        <View style={[styles.glyph, { backgroundColor: text }]}>
          <Icon name={icon} size={26} color={background} />
        </View>
        <Text variant={name ? 'title' : 'headline'} color={text} style={styles.shrink}>
          {title}
        </Text>
      </View>
      <View style={styles.identity}>
        {name && (
          <Text
            variant={name.length > LONG_NAME_LENGTH ? 'title' : 'display'}
            color={text}
            numberOfLines={3}
            maxFontSizeMultiplier={1.4}
          >
            {name}
          </Text>
        )}
        <Text color={text} style={styles.detail}>
          {detail}
        </Text>
      </View>
      {Boolean(note) && (
        <View style={styles.note}>
          <Icon name="sticky-note" size={18} color={colors.accentText} />
          <Text variant="labelStrong" style={styles.shrink}>
            {note}
          </Text>
        </View>
      )}
      {actions.length > 0 && (
        <ButtonRow>
          {actions.map(action => (
            <Touchable
              key={action.label}
              onPress={action.onPress}
              style={[styles.action, { backgroundColor: actionBackground }]}
            >
              <Icon name={action.icon} size={18} color={text} />
              <Text variant="labelStrong" color={text} style={styles.shrink}>
                {action.label}
              </Text>
            </Touchable>
          ))}
        </ButtonRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    justifyContent: 'center',
    gap: spacing.grid,
    minHeight: SCAN_CARD_MIN_HEIGHT,
    padding: 18,
    borderRadius: radii.cover,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.grid },
  glyph: { padding: 9, borderRadius: radii.pill },
  identity: { gap: 2 },
  detail: { fontWeight: '500' },
  note: {
    flexDirection: 'row',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: radii.tile,
    backgroundColor: colors.surface,
  },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: sizes.touchTarget + 4,
    paddingHorizontal: 10,
    borderRadius: radii.tile,
  },
  shrink: { flexShrink: 1 },
});
