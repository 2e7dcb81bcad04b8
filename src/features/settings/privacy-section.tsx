import type { ReactElement } from 'react';

import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';

export function PrivacySection(): ReactElement {
  return (
    <ListGroup
      title="What stays on this device"
      footer="A finished video leaves this device only when you share it or send it to a chat. Chats also store your email address, handle and chat titles.">
      <ListRow
        icon="photos"
        label="Photos and projects"
        detail="They are aligned, edited and exported here, and never uploaded."
      />
      <ListRow
        icon="face"
        label="Faces, words and places"
        detail="Recognition and place names work on the device. Videos hold no coordinates."
      />
      <ListRow
        icon="microphone"
        label="Sound"
        detail="Listen finds the tempo and keeps no recording."
      />
    </ListGroup>
  );
}
