import { useNavigation } from '@react-navigation/native';
import React, { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, fontScales, sizes, spacing } from '../constants/theme';
import { useRefresh } from '../hooks/useRefresh';
import { ConnectionBanner } from './ConnectionBanner';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface ScreenProps {
  title: string;
  headerAction?: ReactNode;
  /** The main action, pinned above the keyboard and the home bar. */
  footer?: ReactNode;
  /** False for a screen whose child is its own list. That child adds the side gutters. */
  isScrollable?: boolean;
  /** Spaces the children as form fields. */
  isForm?: boolean;
  /** Enables pull to refresh. */
  onRefresh?(): Promise<unknown>;
  /** Says what works offline on this screen. Null hides the connection banner. */
  offlineMessage?: string | null;
  children: ReactNode;
}

export function Screen(props: ScreenProps) {
  const { title, headerAction, footer, isScrollable = true, isForm, offlineMessage } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const refresh = useRefresh(props.onRefresh);
  const frameInsets = { paddingTop: insets.top, paddingBottom: insets.bottom };

  return (
    <View style={[styles.screen, frameInsets]}>
      <KeyboardAvoidingView behavior="padding" style={styles.frame}>
        <View style={styles.header}>
          <IconButton icon="chevron-left" label={t('common.back')} onPress={navigation.goBack} />
          <Text
            variant="header"
            role="heading"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={fontScales.maxPinned}
            style={styles.fill}
          >
            {title}
          </Text>
          <View style={styles.headerAction}>{headerAction}</View>
        </View>
        {offlineMessage !== null && (
          <View style={styles.banner}>
            <ConnectionBanner offlineMessage={offlineMessage} />
          </View>
        )}
        {isScrollable ? (
          <ScrollView
            contentContainerStyle={[styles.content, isForm && styles.form]}
            keyboardShouldPersistTaps="handled"
            refreshControl={props.onRefresh && <RefreshControl {...refresh} />}
          >
            {props.children}
          </ScrollView>
        ) : (
          <View style={styles.body}>{props.children}</View>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', backgroundColor: colors.surface },
  frame: { flex: 1, width: '100%', maxWidth: sizes.maxContentWidth },
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 6,
  },
  headerAction: { alignItems: 'flex-end', minWidth: sizes.touchTarget },
  banner: { paddingHorizontal: spacing.gutter, paddingVertical: 2 },
  body: { flex: 1, paddingTop: 4 },
  content: {
    flexGrow: 1,
    gap: spacing.grid,
    paddingHorizontal: spacing.gutter,
    paddingTop: 4,
    paddingBottom: spacing.gutter,
  },
  form: { gap: spacing.field },
  footer: {
    gap: 8,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.grid,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
