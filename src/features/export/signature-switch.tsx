import { type ReactElement, useState } from 'react';

import { SwitchRow } from '@/components/switch-row';
import type { Project } from '@/core/project/schema';
import { useProjectEditor } from '@/hooks/use-project-editor';

/** Edits the project, so that the preview and the Signature tab agree with the export. */
export function SignatureSwitch({ project }: { readonly project: Project }): ReactElement {
  const { signatureKind } = project;
  const { setFields } = useProjectEditor(project.id);
  const [enabledKind] = useState(signatureKind === 'none' ? 'details' : signatureKind);
  return (
    <SwitchRow
      label="Signature"
      value={signatureKind !== 'none'}
      onChange={(isOn) => setFields({ signatureKind: isOn ? enabledKind : 'none' })}
    />
  );
}
