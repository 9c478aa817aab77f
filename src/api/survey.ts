import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callApi } from './client';
import { PERSISTED, queryClient } from './queryClient';
import type { Schemas } from './types';

export type Survey = Schemas['Survey'];
export type SurveyQuestion = Schemas['SurveyQuestion'];
export type QuestionKind = SurveyQuestion['kind'];
export type QuestionInput = Schemas['SurveyQuestionInputRequest'];

const QUESTION_PATH = '/events/{eventId}/survey/questions/{questionId}';

export function useSurvey(eventId: string): UseQueryResult<Survey> {
  return useQuery({
    queryKey: ['survey', eventId],
    queryFn: () => callApi('get', '/events/{eventId}/survey', { path: { eventId } }),
    meta: PERSISTED,
  });
}

function storeSurvey(eventId: string, survey: Survey): void {
  queryClient.setQueryData(['survey', eventId], survey);
}

export async function createQuestion(eventId: string, body: QuestionInput): Promise<void> {
  const request = { path: { eventId }, body };
  storeSurvey(eventId, await callApi('post', '/events/{eventId}/survey/questions', request));
}

export async function updateQuestion(
  eventId: string,
  questionId: string,
  body: QuestionInput,
): Promise<void> {
  storeSurvey(
    eventId,
    await callApi('put', QUESTION_PATH, { path: { eventId, questionId }, body }),
  );
}

export async function removeQuestion(eventId: string, questionId: string): Promise<void> {
  storeSurvey(eventId, await callApi('delete', QUESTION_PATH, { path: { eventId, questionId } }));
}

export async function reorderQuestions(eventId: string, questionIds: string[]): Promise<void> {
  const request = { path: { eventId }, body: { questionIds } };
  storeSurvey(eventId, await callApi('put', '/events/{eventId}/survey/order', request));
}
