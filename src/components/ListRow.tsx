import React, { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../constants/theme';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string | null;
  titleColor?: string;
  /** The line limit of the subtitle. Large text has none. */
  subtitleLineCount?: number;
  leading?: ReactNode;
  /** Defaults to a chevron when the row can be pressed. Pass null for nothing. */
  trailing?: ReactNode;
  onPress?(): void;
  isDisabled?: boolean;
  /** Hides the divider. */
  isLast?: boolean;
}

export function ListRow(props: ListRowProps) {
  const { title, subtitle, titleColor, leading, onPress, isDisabled, isLast } = props;
  const { subtitleLineCount = 3 } = props;
  const isLargeText = useIsLargeText();
  const chevron = onPress && <Icon name="chevron-right" size={18} color={colors.textSecondary} />;
  const style = [styles.row, !isLast && styles.divider];
  const content = (
    <>
      {leading}
      <View style={[styles.body, isLargeText && styles.wrappingBody]}>
        <View style={isLargeText ? styles.wideText : styles.text}>
          <Text variant="bodyStrong" color={titleColor} numberOfLines={isLargeText ? undefined : 2}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text
              variant="detail"
              color={colors.textSecondary}
              numberOfLines={isLargeText ? undefined : subtitleLineCount}
            >
              {subtitle}
            </Text>
          )}
        </View>
        {props.trailing === undefined ? chevron : props.trailing}
      </View>
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} disabled={isDisabled} style={style}>
      {content}
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.grid,
    minHeight: 56,
    paddingVertical: 11,
  },
  divider: { borderBottomWidth: 1, borderBottomColor: colors.border },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', columnGap: spacing.grid },
  wrappingBody: { flexWrap: 'wrap', rowGap: 6 },
  text: { flex: 1 },
  // A chevron or a switch still fits beside it. A chip or a button moves below it.
  wideText: { flexGrow: 1, width: '78%' },
});
