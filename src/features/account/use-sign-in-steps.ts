import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import type { ButtonProps } from '@/components/button';
import { SIGN_IN_CODE } from '@/core/chat/limits';
import { useChatClient } from '@/hooks/use-chat-session';
import { useRequest } from '@/hooks/use-request';
import { useShowToast } from '@/hooks/use-show-toast';
import type { AuthUser } from '@/services/auth-service';
import { useStores } from '@/stores/stores-context';

import type { FormStep } from './account-form';
import { type FieldName, FIELDS, type FormValues } from './form-fields';

type StepName =
  | 'signIn'
  | 'signUp'
  | 'requestCode'
  | 'requestReset'
  | 'enterCode'
  | 'resetPassword'
  | 'chooseHandle';

interface SignInStep extends FormStep {
  readonly alternatives: readonly ButtonProps[];
}

interface SignInSteps {
  readonly stepName: StepName;
  readonly step: SignInStep;
  /** The failure of a code request that no form submitted, or null. */
  readonly codeError: unknown;
}

/** Leads from signed out to a verified account with a handle. */
export function useSignInSteps(
  form: UseFormReturn<FormValues>,
  user: AuthUser | null,
): SignInSteps {
  const { authService, chatService } = useChatClient();
  const { chatSession } = useStores();
  const showToast = useShowToast();
  const [chosenStepName, setChosenStepName] = useState<StepName>('signIn');
  const [codeRecipient, setCodeRecipient] = useState('');
  const email = user?.email ?? codeRecipient;

  const readField = (name: FieldName): string => FIELDS[name].schema.parse(form.getValues(name));

  function openStep(stepName: StepName): void {
    form.clearErrors();
    form.setValue('code', '');
    setChosenStepName(stepName);
  }

  const { error: codeError, runRequest: resendCode } = useRequest(async () => {
    const recipient = chatSession.getState().user?.email ?? codeRecipient;
    await chatService.callFunction('requestSignInCode', { email: recipient });
    showToast('Code sent.');
  });

  async function requestCode(nextStepName: StepName): Promise<void> {
    await chatService.callFunction('requestSignInCode', { email: readField('email') });
    setCodeRecipient(readField('email'));
    openStep(nextStepName);
  }

  async function sendCodeIfUnverified(): Promise<void> {
    if (!chatSession.getState().user?.isVerified) await resendCode();
  }

  async function verifyCode(newPassword: string | null): Promise<void> {
    const input = { email, code: readField('code'), newPassword };
    const { customToken } = await chatService.callFunction('verifySignInCode', input);
    await authService.signInWithCustomToken(customToken);
  }

  function restartSignIn(): Promise<void> {
    openStep('signIn');
    return authService.signOut();
  }

  const backToSignIn = { label: 'Back to sign in', onPress: () => openStep('signIn') };
  const codeStep = {
    title: 'Check your email',
    message: `Enter the ${SIGN_IN_CODE.digitCount}-digit code sent to ${email}. It works for ${SIGN_IN_CODE.lifetimeMinutes} minutes.`,
    alternatives: [
      { label: 'Send a new code', onPress: resendCode },
      { label: 'Use another email', onPress: restartSignIn },
    ],
  };
  const steps: Record<StepName, SignInStep> = {
    signIn: {
      title: 'Sign in',
      message: 'An account is only for Chats. Your photos and projects stay on this device.',
      fieldNames: ['email', 'password'],
      submitLabel: 'Sign in',
      onSubmit: () =>
        authService
          .signInWithPassword(readField('email'), readField('password'))
          .then(sendCodeIfUnverified),
      alternatives: [
        { label: 'Email me a code', variant: 'secondary', onPress: () => openStep('requestCode') },
        { label: 'Create account', onPress: () => openStep('signUp') },
        { label: 'Forgot password?', onPress: () => openStep('requestReset') },
      ],
    },
    signUp: {
      title: 'Create account',
      message: 'We’ll email you a code to confirm the address. Other people never see it.',
      fieldNames: ['email', 'newPassword'],
      submitLabel: 'Create account',
      onSubmit: () =>
        authService.signUp(readField('email'), readField('newPassword')).then(sendCodeIfUnverified),
      alternatives: [backToSignIn],
    },
    requestCode: {
      title: 'Sign in with a code',
      message: 'No password needed. If you’re new, this creates your account.',
      fieldNames: ['email'],
      submitLabel: 'Send code',
      onSubmit: () => requestCode('enterCode'),
      alternatives: [backToSignIn],
    },
    requestReset: {
      title: 'Reset password',
      message: 'We’ll email you a code. Then you can choose a new password.',
      fieldNames: ['email'],
      submitLabel: 'Send code',
      onSubmit: () => requestCode('resetPassword'),
      alternatives: [backToSignIn],
    },
    enterCode: {
      ...codeStep,
      fieldNames: ['code'],
      submitLabel: 'Confirm',
      onSubmit: () => verifyCode(null),
    },
    resetPassword: {
      ...codeStep,
      fieldNames: ['code', 'newPassword'],
      submitLabel: 'Save password',
      onSubmit: () => verifyCode(readField('newPassword')),
    },
    chooseHandle: {
      title: 'Choose a handle',
      message: 'Friends use it to invite you to a chat.',
      fieldNames: ['handle'],
      submitLabel: 'Save handle',
      onSubmit: () => chatService.callFunction('reserveHandle', { handle: readField('handle') }),
      alternatives: [{ label: 'Sign out', onPress: restartSignIn }],
    },
  };

  const signedInStepName = user?.isVerified ? 'chooseHandle' : 'enterCode';
  const stepName = user ? signedInStepName : chosenStepName;
  return { stepName, step: steps[stepName], codeError };
}
