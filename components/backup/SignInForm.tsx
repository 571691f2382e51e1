import { useState, type ReactElement } from 'react';
import { useWording } from '@/hooks/useWording';
import type { FailureCode } from '@/src/core/domain/failure';
import { enter, useBackupStore } from '@/stores/backupStore';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Field } from '../ui/Field';
import { Outcome } from './Outcome';

export function SignInForm({ disabled }: { disabled: boolean }): ReactElement {
  const { t } = useWording();
  const [email, setEmail] = useState('');
  const [password, setPassword] = useState('');
  const failed = useBackupStore(({ failure }) => failure?.code);
  const errorIf = (code: FailureCode): string | undefined =>
    failed === code ? t(`errors.${code}`) : undefined;
  const [emailError, passwordError] = [errorIf('invalid_email'), errorIf('invalid_password')];
  const signIn = (): void => void enter('signIn', { email, password });
  return (
    <Card>
      <AppText tone="muted">{t('backup.intro')}</AppText>
      <Field
        label={t('backup.email')}
        value={email}
        onChangeText={setEmail}
        error={emailError}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        testID="email"
      />
      <Field
        label={t('backup.password')}
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={disabled ? undefined : signIn}
        hint={t('backup.passwordHint')}
        error={passwordError}
        secureTextEntry
        autoComplete="current-password"
        autoCapitalize="none"
        testID="password"
      />
      {!emailError && !passwordError && <Outcome />}
      <Button label={t('backup.signIn')} disabled={disabled} onPress={signIn} testID="sign-in" />
      <Button
        kind="soft"
        label={t('backup.signUp')}
        disabled={disabled}
        onPress={() => void enter('signUp', { email, password })}
        testID="sign-up"
      />
    </Card>
  );
}
