import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callApi } from './client';
import type { Schemas } from './types';

export type ImportResult = Schemas['ImportResult'];
export type ImportColumn = Schemas['ImportColumn'];
export type ImportRow = Schemas['ImportRow'];
export type ImportField = NonNullable<ImportColumn['field']>;

type ImportRequest = Schemas['ImportRequest'];
export type ImportMapping = Pick<
  ImportRequest,
  'columnMapping' | 'ticketTypeMapping' | 'defaultTicketTypeId'
>;
export type ImportOptions = Pick<ImportRequest, 'status' | 'markPaid' | 'sendInvitations'>;

export interface ImportFile {
  /** Identifies one pick, so that the content need not be part of a query key. */
  id: string;
  name: string;
  contentBase64: string;
}

export const MAX_IMPORT_BYTES = 10 * 1024 * 1024;
/** Long enough to upload the largest file on a slow connection. */
const IMPORT_TIMEOUT_MS = 120_000;

export function previewImport(
  eventId: string,
  file: ImportFile,
  mapping: ImportMapping = {},
  signal?: AbortSignal,
): Promise<ImportResult> {
  return postImport(eventId, file, { ...mapping, dryRun: true }, signal);
}

export function confirmImport(
  eventId: string,
  file: ImportFile,
  settings: ImportMapping & ImportOptions,
): Promise<ImportResult> {
  return postImport(eventId, file, { ...settings, dryRun: false });
}

/** Previews the file again after each edit of `mapping`. Null stands for the detected mapping. */
export function useImportPreview(
  eventId: string,
  file: ImportFile,
  mapping: ImportMapping | null,
): UseQueryResult<ImportResult> {
  return useQuery({
    queryKey: ['importPreview', eventId, file.id, mapping],
    queryFn: ({ signal }) => previewImport(eventId, file, mapping ?? {}, signal),
    enabled: mapping !== null,
    placeholderData: keepPreviousData,
    structuralSharing: false,
    staleTime: Infinity,
    gcTime: 0,
  });
}

export function exportAttendees(eventId: string): Promise<Schemas['File']> {
  return callApi('get', '/events/{eventId}/attendees/export', { path: { eventId } });
}

function postImport(
  eventId: string,
  { name, contentBase64 }: ImportFile,
  settings: Omit<ImportRequest, 'fileName' | 'contentBase64'>,
  signal?: AbortSignal,
): Promise<ImportResult> {
  return callApi('post', '/events/{eventId}/import', {
    path: { eventId },
    body: { ...settings, fileName: name, contentBase64 },
    timeoutMs: IMPORT_TIMEOUT_MS,
    signal,
  });
}
