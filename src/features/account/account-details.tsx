import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/avatar';
import { BlockDialog } from '@/components/block-dialog';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { Pill } from '@/components/pill';
import { RequestDialog } from '@/components/request-dialog';
import { ThemedText } from '@/components/themed-text';
import { SPACING } from '@/constants/theme';
import type { Member, Profile } from '@/core/chat/records';
import { useChatClient } from '@/hooks/use-chat-session';
import { useShowToast } from '@/hooks/use-show-toast';
import type { AuthUser } from '@/services/auth-service';
import { useServices } from '@/services/services-context';
import { deleteAccount } from '@/stores/chat/chat-operations';
import { useStores } from '@/stores/stores-context';
import { describeError } from '@/utils/describe-error';

interface AccountDetailsProps {
  readonly user: AuthUser;
  readonly profile: Profile;
}

export function AccountDetails({ user, profile }: AccountDetailsProps): ReactElement {
  const services = useServices();
  const { chatSends, chatSession } = useStores();
  const { authService } = useChatClient();
  const showToast = useShowToast();
  const [isDeleting, setIsDeleting] = useState(false);
  const [memberToUnblock, setMemberToUnblock] = useState<Member | null>(null);

  function signOut(): void {
    authService.signOut().catch((error: unknown) => showToast(describeError(error)));
  }

  async function deleteOwnAccount(): Promise<void> {
    const { sends, discardSend } = chatSends.getState();
    const ownSends = sends.filter(({ senderId }) => senderId === user.id);
    await Promise.all(ownSends.map(({ copyId }) => discardSend(copyId)));
    await deleteAccount(services, chatSession.getState().chats ?? []);
    showToast('Your account was deleted.');
  }

  return (
    <>
      <View style={styles.identity}>
        <Avatar name={profile.handle} size={84} />
        <ThemedText selectable variant="title2" align="center" style={styles.handle}>
          @{profile.handle}
        </ThemedText>
        <ThemedText variant="subheadline" color="textSecondary" align="center" style={styles.email}>
          {user.email}
        </ThemedText>
      </View>
      {profile.blockedUsers.length > 0 && (
        <ListGroup
          title="Blocked"
          footer="They can’t add you to chats, and their videos are hidden.">
          {profile.blockedUsers.map((member) => (
            <ListRow
              key={member.id}
              label={`@${member.handle}`}
              accessory={
                <Pill
                  label="Unblock"
                  accessibilityLabel={`Unblock @${member.handle}`}
                  onPress={() => setMemberToUnblock(member)}
                />
              }
            />
          ))}
        </ListGroup>
      )}
      <ListGroup footer="People in your chats see your handle, never your email.">
        <ListRow label="Sign out" icon="signOut" onPress={signOut} />
        <ListRow
          label="Delete account"
          icon="trash"
          isDestructive
          onPress={() => setIsDeleting(true)}
        />
      </ListGroup>
      {memberToUnblock && (
        <BlockDialog member={memberToUnblock} isBlocked onClose={() => setMemberToUnblock(null)} />
      )}
      {isDeleting && (
        <RequestDialog
          title="Delete your account?"
          message="You leave every chat, and the videos you sent are deleted for everyone. Projects on this device stay. This can’t be undone."
          confirmLabel="Delete"
          sendRequest={deleteOwnAccount}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingVertical: SPACING.md },
  handle: { maxWidth: '100%', marginTop: 12 },
  email: { maxWidth: '100%' },
});
