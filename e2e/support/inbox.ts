import { expect } from '@playwright/test';
import { E2E_STACK } from '../../dev/stack';

const INBOX_URL = `http://127.0.0.1:${E2E_STACK.ports.inbox}`;

export interface Email {
  id: string;
  subject: string;
  text: string;
  html: string;
  headers: Record<string, string>;
  attachments?: { contentType: string; generatedFileName: string }[];
}

export async function listEmails(address: string): Promise<Email[]> {
  return (await fetch(`${INBOX_URL}/email?headers.to=${encodeURIComponent(address)}`)).json();
}

/** Returns the latest email to `address` whose subject matches. */
export async function waitForEmail(address: string, subject = /./): Promise<Email> {
  let match: Email | undefined;
  await expect(async () => {
    match = (await listEmails(address)).filter(email => subject.test(email.subject)).at(-1);
    expect(match, `an email to ${address} with the subject ${subject}`).toBeDefined();
  }).toPass({ timeout: 45_000 });
  return match!;
}

export async function readAttachment(email: Email, contentType: string): Promise<Buffer> {
  const name = email.attachments?.find(item => item.contentType === contentType)?.generatedFileName;
  const response = await fetch(`${INBOX_URL}/email/${email.id}/attachment/${name}`);
  return Buffer.from(await response.arrayBuffer());
}

export function getEmailPageUrl(email: Email): string {
  return `${INBOX_URL}/email/${email.id}/html`;
}
