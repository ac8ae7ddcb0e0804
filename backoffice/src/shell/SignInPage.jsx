// Sign-in by a code sent to the operator's e-mail address.
import { Button, Stack } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import { useForm } from '../appModules.js';
import { ErrorAlert, TextField } from '../components/index.js';
import { useAction } from '../hooks/useAction.js';
import { useServices } from '../hooks/useServices.js';
import { EntryCard } from './EntryCard.jsx';

const emailSchema = object({
  email: string().trim().email('validation:email').required('validation:required'),
});

const codeSchema = object({
  code: string()
    .transform((text) => text.replace(/\s/g, ''))
    .matches(/^\d{6}$/, 'validation:sixDigits')
    .required('validation:sixDigits'),
});

function EmailStep({ onCodeSent }) {
  const { t, i18n } = useTranslation('shell');
  const { backend } = useServices();
  async function sendCode({ email }) {
    const request = { destination: email, language: i18n.language };
    await backend.callFunction('requestSignInCode', request);
    onCodeSent(email);
  }
  const action = useAction(sendCode, { isErrorInline: true });
  const form = useForm({ schema: emailSchema, initialValues: { email: '' }, onSubmit: action.run });
  return (
    <EntryCard title={t('common:signIn')} message={t('signIn.emailPrompt')}>
      <Stack component="form" noValidate onSubmit={form.handleSubmit}>
        <TextField
          form={form}
          name="email"
          label={t('signIn.email')}
          type="email"
          autoComplete="email"
        />
        <ErrorAlert error={action.error} />
        <Button type="submit" loading={action.isPending}>
          {t('signIn.sendCode')}
        </Button>
      </Stack>
    </EntryCard>
  );
}

function CodeStep({ email, onBack }) {
  const { t } = useTranslation('shell');
  const { backend, authService } = useServices();
  async function verifyCode({ code }) {
    const request = { destination: email, code };
    const { customToken } = await backend.callFunction('verifySignInCode', request);
    await authService.signInWithToken(customToken);
  }
  const action = useAction(verifyCode, { isErrorInline: true });
  const form = useForm({ schema: codeSchema, initialValues: { code: '' }, onSubmit: action.run });
  return (
    <EntryCard title={t('signIn.codeTitle')} message={t('signIn.codePrompt', { email })}>
      <Stack component="form" noValidate onSubmit={form.handleSubmit}>
        <TextField
          form={form}
          name="code"
          label={t('signIn.code')}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
        />
        <ErrorAlert error={action.error} />
        <Button type="submit" loading={action.isPending}>
          {t('common:signIn')}
        </Button>
        <Button variant="subtle" onClick={onBack}>
          {t('signIn.restart')}
        </Button>
      </Stack>
    </EntryCard>
  );
}

export function SignInPage() {
  const [email, setEmail] = useState(null);
  if (email === null) return <EmailStep onCodeSent={setEmail} />;
  return <CodeStep email={email} onBack={() => setEmail(null)} />;
}
