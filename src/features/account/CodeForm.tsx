import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { signInCodeSchema } from '@contracts/auth';
import { Button } from '~/components/controls/Button';
import { TextField } from '~/components/controls/TextField';
import { IconLabel } from '~/components/IconLabel';
import { Column } from '~/components/layout/Column';
import { TitledText } from '~/components/TitledText';
import { useRuntime } from '~/hooks/useRuntime';
import { ACCOUNT_TEXT } from '~/locale/account';
import { describeSignInError } from './signInErrors';

interface CodeFormProps {
  email: string;
  onChangeEmail: () => void;
  onSignedIn: () => void;
}

export function CodeForm({ email, onChangeEmail, onSignedIn }: CodeFormProps): ReactNode {
  const { accountController } = useRuntime();
  const [text, setText] = useState('');
  const verification = useMutation({
    mutationFn: async () => accountController.signIn(email, signInCodeSchema.parse(text)),
  });
  const resend = useMutation({
    mutationFn: () => accountController.requestCode(email),
    onMutate: verification.reset,
  });

  function verifyCode(): void {
    // A code is single use, so a second request would report a correct one as wrong.
    if (!verification.isPending) verification.mutate(undefined, { onSuccess: onSignedIn });
  }

  return (
    <>
      <TitledText title={ACCOUNT_TEXT.codeHeading} message={ACCOUNT_TEXT.codeSent(email)} />
      <TextField
        autoFocus
        label={ACCOUNT_TEXT.code}
        value={text}
        error={describeSignInError(verification.error ?? resend.error, ACCOUNT_TEXT.malformedCode)}
        inputMode="numeric"
        autoComplete="one-time-code"
        onChangeText={setText}
        onSubmitEditing={verifyCode}
      />
      <Button
        label={ACCOUNT_TEXT.verifyCode}
        isBusy={verification.isPending}
        onPress={verifyCode}
      />
      <Column gap="xxs" align="center" aria-live="polite">
        {resend.isSuccess && (
          <IconLabel icon="checked" color="success" label={ACCOUNT_TEXT.resent} />
        )}
        <Button
          variant="text"
          label={ACCOUNT_TEXT.resend}
          isBusy={resend.isPending}
          onPress={resend.mutate}
        />
        <Button variant="text" label={ACCOUNT_TEXT.changeEmail} onPress={onChangeEmail} />
      </Column>
    </>
  );
}
