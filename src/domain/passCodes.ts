// Hermes has no `crypto`: index.js installs it from react-native-get-random-values.
declare const crypto: { getRandomValues(bytes: Uint8Array): Uint8Array };

const PASS_CODE_LENGTH = 22;
const PASS_CODE_PATTERN = /^[\w-]{22}$/;
const QR_PAYLOAD_PATTERN = /^([0-9a-f]{8})\.([\w-]{22})$/;
const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_';

export type ParsedPayload = { passCode: string } | { refusal: 'invalid' | 'wrong_event' };

/** Parses a QR payload of the form `<first 8 characters of the event id>.<passCode>`. */
export function parseQrPayload(text: string, eventId: string): ParsedPayload {
  const [, eventPrefix, passCode] = QR_PAYLOAD_PATTERN.exec(text.trim()) ?? [];
  if (!eventPrefix || !passCode) {
    return { refusal: 'invalid' };
  }
  return eventId.startsWith(eventPrefix) ? { passCode } : { refusal: 'wrong_event' };
}

/** Parses text from a keyboard: a bare pass code, or a payload. Returns null for other text. */
export function parseTypedCode(text: string, eventId: string): ParsedPayload | null {
  const code = text.trim();
  if (PASS_CODE_PATTERN.test(code)) {
    return { passCode: code };
  }
  return QR_PAYLOAD_PATTERN.test(code) ? parseQrPayload(code, eventId) : null;
}

export function generatePassCode(): string {
  const bytes = crypto.getRandomValues(new Uint8Array(PASS_CODE_LENGTH));
  return Array.from(bytes, byte => ALPHABET[byte % ALPHABET.length]).join('');
}
