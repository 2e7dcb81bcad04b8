import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';

import { Button, type ButtonProps } from './button';
import { Icon, type IconName } from './icon';
import { ThemedText } from './themed-text';

interface EmptyStateProps {
  readonly icon: IconName;
  readonly title: string;
  readonly message?: string;
  readonly action?: ButtonProps;
  /** Rendered below the action. */
  readonly children?: ReactNode;
}

/** Fills its parent, and scrolls when it does not fit. Used for empty, error and permission states. */
export function EmptyState({
  icon,
  title,
  message,
  action,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={styles.scrollView}
      contentContainerStyle={styles.container}>
      <Icon name={icon} size={52} color="textSecondary" />
      <ThemedText
        role="heading"
        aria-level={2}
        variant="title3"
        align="center"
        style={styles.title}>
        {title}
      </ThemedText>
      {message ? (
        <ThemedText variant="subheadline" color="textSecondary" align="center">
          {message}
        </ThemedText>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { alignSelf: 'stretch' },
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 380,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
  },
  title: { marginTop: SPACING.sm },
  action: { minWidth: 200, marginTop: SPACING.md },
});
