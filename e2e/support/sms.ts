import { randomInt } from 'node:crypto';
import { API_URL } from './api';

/** Returns the texts that the fake SmsSender has recorded for a number, newest first. */
export async function listSms(phoneNumber: string): Promise<string[]> {
  const messages: { to: string; text: string }[] = await (
    await fetch(`${API_URL}/dev/sms.json`)
  ).json();
  return messages.filter(({ to }) => to === phoneNumber).map(({ text }) => text);
}

/** Returns a number that the fake accepts. It refuses those that end in 0000. */
export function generatePhoneNumber(): string {
  return `+35191${randomInt(100_000, 1_000_000)}1`;
}
