import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { callApi } from './client';
import { PERSISTED, queryClient } from './queryClient';
import type { Schemas } from './types';

export type Message = Schemas['Message'];
export type MessagingSettings = Schemas['MessagingSettings'];
export type MessagePreview = Schemas['MessagePreview'];
export type AudienceFilter = Schemas['AudienceFilter'];
export type Delivery = Schemas['Delivery'];
export type Automation = Schemas['AutomationState']['automation'];

const ACTIVE_POLL_INTERVAL_MS = 2_000;
const IDLE_POLL_INTERVAL_MS = 15_000;

const getLogKey = (eventId: string) => ['messages', eventId];
const getSettingsKey = (eventId: string) => ['messagingSettings', eventId];

function isActive({ status, delayReason, scheduledAt }: Message): boolean {
  return status === 'scheduled'
    ? Date.parse(scheduledAt) <= Date.now() + IDLE_POLL_INTERVAL_MS
    : status === 'sending' && delayReason === null;
}

/** The send log. With `isLive` it polls, and does so quickly while a message is going out. */
export function useMessages(eventId: string, { isLive = false } = {}): UseQueryResult<Message[]> {
  return useQuery({
    queryKey: getLogKey(eventId),
    queryFn: () => callApi('get', '/events/{eventId}/messages', { path: { eventId } }),
    refetchOnMount: 'always',
    refetchInterval: ({ state }) =>
      isLive && (state.data?.some(isActive) ? ACTIVE_POLL_INTERVAL_MS : IDLE_POLL_INTERVAL_MS),
    meta: PERSISTED,
  });
}

export function useMessagingSettings(eventId: string): UseQueryResult<MessagingSettings> {
  return useQuery({
    queryKey: getSettingsKey(eventId),
    queryFn: () => callApi('get', '/events/{eventId}/messaging', { path: { eventId } }),
    refetchOnMount: 'always',
    meta: PERSISTED,
  });
}

/** Returns true until the settings have loaded, because every automation is on by default. */
export function useIsAutomationEnabled(eventId: string, automation: Automation): boolean {
  const automations = useMessagingSettings(eventId).data?.automations;
  return automations?.find(item => item.automation === automation)?.isEnabled ?? true;
}

export function fetchMessagePreview(
  eventId: string,
  body: Schemas['MessagePreviewInputRequest'],
): Promise<MessagePreview> {
  return callApi('post', '/events/{eventId}/messages/preview', { path: { eventId }, body });
}

export function useMessagePreview(
  eventId: string,
  body: Schemas['MessagePreviewInputRequest'],
): UseQueryResult<MessagePreview> {
  return useQuery({
    queryKey: ['messagePreview', eventId, body],
    queryFn: () => fetchMessagePreview(eventId, body),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

export function useDeliveries(
  message: Message,
  status: Delivery['status'] | undefined,
): UseInfiniteQueryResult<InfiniteData<Schemas['DeliveryPage']>> {
  return useInfiniteQuery({
    queryKey: ['deliveries', message.id, status],
    queryFn: ({ pageParam: offset }) =>
      callApi('get', '/events/{eventId}/messages/{messageId}/deliveries', {
        path: { eventId: message.eventId, messageId: message.id },
        query: { status, offset },
      }),
    initialPageParam: 0,
    getNextPageParam: page => page.nextOffset,
    enabled: message.startedAt !== null && message.channel !== 'push',
    gcTime: 0,
  });
}

export function refreshDeliveries(messageId: string): Promise<void> {
  return queryClient.invalidateQueries(
    { queryKey: ['deliveries', messageId] },
    { cancelRefetch: false },
  );
}

function updateLog(eventId: string, update: (messages: Message[]) => Message[]): void {
  const queryKey = getLogKey(eventId);
  queryClient.setQueryData<Message[]>(queryKey, messages => messages && update(messages));
  void queryClient.invalidateQueries({ queryKey });
}

function storeMessage(message: Message): void {
  updateLog(message.eventId, messages => [
    message,
    ...messages.filter(item => item.id !== message.id),
  ]);
}

export async function createMessage(
  eventId: string,
  body: Schemas['NewMessageRequest'],
): Promise<void> {
  storeMessage(await callApi('post', '/events/{eventId}/messages', { path: { eventId }, body }));
}

export async function updateMessage(
  { eventId, id: messageId }: Message,
  body: Schemas['MessageInputRequest'],
): Promise<void> {
  const path = { eventId, messageId };
  storeMessage(await callApi('put', '/events/{eventId}/messages/{messageId}', { path, body }));
}

export async function cancelMessage({ eventId, id: messageId }: Message): Promise<void> {
  const path = { eventId, messageId };
  await callApi('delete', '/events/{eventId}/messages/{messageId}', { path });
  updateLog(eventId, messages => messages.filter(item => item.id !== messageId));
}

export async function retryFailedDeliveries({ eventId, id: messageId }: Message): Promise<void> {
  const path = { eventId, messageId };
  storeMessage(await callApi('post', '/events/{eventId}/messages/{messageId}/retry', { path }));
}

export function sendTestMessage(
  eventId: string,
  body: Schemas['MessageTestRequest'],
): Promise<undefined> {
  return callApi('post', '/events/{eventId}/messages/test', { path: { eventId }, body });
}

export async function switchAutomation(
  eventId: string,
  body: Schemas['AutomationSwitchRequest'],
): Promise<void> {
  const path = { eventId };
  const settings = await callApi('post', '/events/{eventId}/automations', { path, body });
  queryClient.setQueryData(getSettingsKey(eventId), settings);
  await queryClient.invalidateQueries({ queryKey: getLogKey(eventId) });
}
