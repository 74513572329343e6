import type { Mail } from '../../mail/enqueueMail';
import { CODE_LIFETIME_MINUTES } from './verificationCodes';

function describeCode(code: string): string {
  return `Your code is ${code}. It works once, for ${CODE_LIFETIME_MINUTES} minutes.`;
}

export function buildResetCodeMail(to: string, code: string): Mail {
  const paragraphs = [
    describeCode(code),
    'Enter it in Pinewater to choose a new password.',
    'If you did not ask for it, ignore this email. Your password has not changed.',
  ];
  return { to, subject: 'Your Pinewater password reset code', text: paragraphs.join('\n\n') };
}

export function buildLinkCodeMail(to: string, code: string): Mail {
  const paragraphs = [
    describeCode(code),
    'Enter it in Pinewater to link your customer record to your account.',
    'If you did not ask for it, ignore this email, and give the code to no one.',
  ];
  return { to, subject: 'Your code to link a Customer ID', text: paragraphs.join('\n\n') };
}

/** `customerId` is null when the agency keeps no record. */
export function buildDeletionMail(to: string, customerId: string | null): Mail {
  const paragraphs = [
    'We erased your profile, sign-ins, observations, photos and course registrations.',
  ];
  if (customerId) {
    paragraphs.push(
      'As the law requires, the agency keeps your licenses, orders, harvest tags and vehicle ' +
        `registrations, under Customer ID ${customerId}.`,
      'To see them again, create an account and link that Customer ID.',
    );
  }
  return { to, subject: 'Your Pinewater account is deleted', text: paragraphs.join('\n\n') };
}
