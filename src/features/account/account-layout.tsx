import type { ReactElement, ReactNode } from 'react';

import { ConnectionBanner } from '@/components/chat-connection';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';

interface AccountLayoutProps {
  readonly title?: string;
  readonly hasTypedText?: boolean;
  readonly children: ReactNode;
}

export function AccountLayout({ title, hasTypedText, children }: AccountLayoutProps): ReactElement {
  return (
    <Screen
      isScrollable
      width="narrow"
      header={
        <>
          <ScreenHeader title={title} dismissal="back" unsavedInput={hasTypedText && 'text'} />
          <ConnectionBanner />
        </>
      }>
      {children}
    </Screen>
  );
}
