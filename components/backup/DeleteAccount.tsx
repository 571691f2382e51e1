import { useState, type ReactElement } from 'react';
import { useWording } from '@/hooks/useWording';
import { clearBackupMessages, deleteAccount, useBackupStore } from '@/stores/backupStore';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Field } from '../ui/Field';

export function DeleteAccount({ disabled }: { disabled: boolean }): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const failure = useBackupStore((state) => state.failure);
  const [isOpen, setOpen] = useState(false);
  const [password, setPassword] = useState('');

  function show(shouldOpen: boolean): void {
    clearBackupMessages();
    setPassword('');
    setOpen(shouldOpen);
  }

  return (
    <>
      <Button
        kind="caution"
        label={t('backup.deleteAccount')}
        disabled={disabled}
        onPress={() => show(true)}
        testID="delete-account"
      />
      <Dialog
        isOpen={isOpen}
        title={t('backup.deleteAccount')}
        onClose={() => show(false)}
        actions={[
          { label: t('common.cancel'), kind: 'quiet', onPress: () => show(false) },
          {
            label: t('backup.deleteAccount'),
            kind: 'danger',
            disabled: disabled || password === '',
            onPress: () => void deleteAccount(password),
            testID: 'confirm',
          },
        ]}
      >
        <AppText tone="muted">{t('backup.deleteBody')}</AppText>
        <Field
          label={t('backup.password')}
          value={password}
          onChangeText={setPassword}
          error={failure ? wording.failure(failure) : undefined}
          secureTextEntry
          autoComplete="current-password"
          autoCapitalize="none"
          testID="password"
        />
      </Dialog>
    </>
  );
}
