import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { Pill } from '@/components/pill';
import { ProgressBar } from '@/components/progress-bar';
import { getWholePercent } from '@/components/progress-props';
import { ThemedText } from '@/components/themed-text';
import { SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import type { Send } from '@/stores/chat/send-store';
import { useStores } from '@/stores/stores-context';
import { describeError } from '@/utils/describe-error';

import { cardStyles, getCardStyle } from './card-styles';

/** The rest of the progress bar stands for the registration. */
const UPLOAD_SHARE = 0.95;

interface SendCardProps {
  readonly send: Send;
  readonly isConnected: boolean;
}

export function SendCard({ send, isConnected }: SendCardProps): ReactElement {
  const { colors } = useTheme();
  const { retrySend, discardSend } = useStores().chatSends.getState();
  const hasFailed = send.status === 'failed';
  const fraction = send.progress * UPLOAD_SHARE;
  const statusText = {
    sending: `Sending… ${getWholePercent(fraction)}%`,
    discarding: 'Cancelling…',
    failed: `Not sent. ${describeError(send.error)}`,
  }[send.status];

  return (
    <View style={getCardStyle(colors)}>
      <View
        style={[
          cardStyles.poster,
          { backgroundColor: hasFailed ? colors.dangerTint : colors.control },
        ]}>
        <Icon
          name={hasFailed ? 'error' : 'send'}
          size={26}
          color={hasFailed ? 'dangerText' : 'accentText'}
        />
      </View>
      <View style={[cardStyles.body, styles.body]}>
        <ThemedText variant="headline" numberOfLines={1}>
          {send.title}
        </ThemedText>
        <ThemedText
          role={hasFailed ? 'alert' : undefined}
          variant="footnote"
          color={hasFailed ? 'dangerText' : 'textSecondary'}
          isTabular>
          {statusText}
        </ThemedText>
        {send.status === 'sending' && (
          <ProgressBar fraction={fraction} label={`Sending ${send.title}`} />
        )}
        <View style={cardStyles.actions}>
          {hasFailed && (
            <Pill
              label="Retry"
              icon="retry"
              disabled={!isConnected}
              onPress={() => retrySend(send.copyId)}
            />
          )}
          <Pill label={hasFailed ? 'Discard' : 'Cancel'} onPress={() => discardSend(send.copyId)} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ body: { paddingRight: SPACING.sm } });
