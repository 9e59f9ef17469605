import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { emailSchema } from '@contracts/auth';
import { Button } from '~/components/controls/Button';
import { TextField } from '~/components/controls/TextField';
import { TitledText } from '~/components/TitledText';
import { useRuntime } from '~/hooks/useRuntime';
import { ACCOUNT_TEXT } from '~/locale/account';
import { DOCUMENTS } from '~/locale/documents';
import { describeSignInError } from './signInErrors';

interface EmailFormProps {
  text: string;
  onChangeText: (text: string) => void;
  onCodeSent: (email: string) => void;
}

export function EmailForm({ text, onChangeText, onCodeSent }: EmailFormProps): ReactNode {
  const navigation = useNavigation();
  const { accountController } = useRuntime();
  const request = useMutation({
    async mutationFn() {
      const email = emailSchema.parse(text);
      await accountController.requestCode(email);
      onCodeSent(email);
    },
  });

  function requestCode(): void {
    if (!request.isPending) request.mutate();
  }

  return (
    <>
      <TitledText title={ACCOUNT_TEXT.signInHeading} message={ACCOUNT_TEXT.signInReason} />
      <TextField
        label={ACCOUNT_TEXT.email}
        value={text}
        error={describeSignInError(request.error, ACCOUNT_TEXT.invalidEmail)}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onChangeText={onChangeText}
        onSubmitEditing={requestCode}
      />
      <Button label={ACCOUNT_TEXT.sendCode} isBusy={request.isPending} onPress={requestCode} />
      <Button
        variant="text"
        label={DOCUMENTS.privacy.title}
        onPress={() => navigation.navigate('Document', { name: 'privacy' })}
      />
    </>
  );
}
