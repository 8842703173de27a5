import { VERIFICATION_CODE_TTL_MINUTES } from '@lintel/core/contract/accounts';
import type { MailContent } from '../../mail/render-mail';
import type { CodePurpose } from './tables';

const TEXT_BY_PURPOSE: Record<CodePurpose, { subject: string; heading: string; action: string }> = {
  sign_in: { subject: 'Your Lintel sign-in code', heading: 'Sign in to Lintel', action: 'sign in' },
  confirm_email: {
    subject: 'Confirm your e-mail address for Lintel',
    heading: 'Welcome to Lintel',
    action: 'confirm that this address is yours',
  },
  reset_password: {
    subject: 'Reset your Lintel password',
    heading: 'Reset your password',
    action: 'choose a new password',
  },
};

export function composeCodeMail(purpose: CodePurpose, code: string): MailContent {
  const { subject, heading, action } = TEXT_BY_PURPOSE[purpose];
  return {
    subject,
    heading,
    paragraphs: [
      `Enter this code in Lintel to ${action}. It works once, within ${VERIFICATION_CODE_TTL_MINUTES} minutes.`,
    ],
    code,
    footer: "Don't share this code. If you didn't ask for it, you can ignore this e-mail.",
  };
}
