import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import type { AuthUser } from '@/services/auth-service';
import { describeError } from '@/utils/describe-error';

import { AccountForm } from './account-form';
import { AccountLayout } from './account-layout';
import { EMPTY_VALUES } from './form-fields';
import { useSignInSteps } from './use-sign-in-steps';

export function SignInFlow({ user }: { readonly user: AuthUser | null }): ReactElement {
  const form = useForm({ defaultValues: EMPTY_VALUES, reValidateMode: 'onSubmit' });
  const { stepName, step, codeError } = useSignInSteps(form, user);
  const values = useWatch({ control: form.control });
  return (
    <AccountLayout hasTypedText={step.fieldNames.some((name) => values[name])}>
      <AccountForm key={stepName} form={form} {...step}>
        {codeError !== null && step.fieldNames.includes('code') && (
          <Banner tone="error" message={`No code was sent. ${describeError(codeError)}`} />
        )}
        {step.alternatives.map((button) => (
          <Button key={button.label} variant="plain" isCompact={!button.variant} {...button} />
        ))}
      </AccountForm>
    </AccountLayout>
  );
}
