import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  createQuestion,
  type QuestionInput,
  type QuestionKind,
  removeQuestion,
  reorderQuestions,
  type Survey,
  type SurveyQuestion,
} from '../../api/survey';
import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { confirmAction } from '../../components/confirmation';
import { Icon, type IconName, IconWell } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { colors } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { joinDetails } from '../../i18n/formatText';
import { useEvent } from '../../navigation/EventContext';
import { useIsOnline } from '../../stores/network';
import { QuestionSheet } from './QuestionSheet';

const KIND_ICONS: Record<QuestionKind, IconName> = {
  rating: 'star',
  choice: 'list-checks',
  text: 'text-cursor-input',
};

export function QuestionList({ survey }: { survey: Survey }) {
  const { t } = useTranslation();
  const event = useEvent();
  const isOnline = useIsOnline();
  const [menuQuestion, setMenuQuestion] = useState<SurveyQuestion | null>(null);
  const [editor, setEditor] = useState<{ question?: SurveyQuestion } | null>(null);
  const { questions, maxQuestionCount } = survey;
  const isFull = questions.length >= maxQuestionCount;

  const move = useAction((question: SurveyQuestion, targetIndex: number) => {
    const questionIds = questions.map(({ id }) => id).filter(id => id !== question.id);
    questionIds.splice(targetIndex, 0, question.id);
    return reorderQuestions(event.id, questionIds);
  });

  const remove = useAction(async ({ id, answerCount }: SurveyQuestion) => {
    const isConfirmed = await confirmAction({
      title: t('followUp.survey.removeTitle'),
      message: t(`followUp.survey.${answerCount > 0 ? 'removeAnsweredMessage' : 'removeMessage'}`),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await removeQuestion(event.id, id);
    }
  });

  function listActions(question: SurveyQuestion): SheetAction[] {
    const index = questions.findIndex(({ id }) => id === question.id);
    return [
      { icon: 'pencil', label: t('common.edit'), onPress: () => setEditor({ question }) },
      {
        icon: 'arrow-up',
        label: t('followUp.survey.moveUp'),
        isDisabled: index === 0,
        onPress: () => move.run(question, index - 1),
      },
      {
        icon: 'arrow-down',
        label: t('followUp.survey.moveDown'),
        isDisabled: index === questions.length - 1,
        onPress: () => move.run(question, index + 1),
      },
      {
        icon: 'trash-2',
        label: t('common.remove'),
        isDestructive: true,
        onPress: () => remove.run(question),
      },
    ];
  }

  return (
    <Section
      title={t('followUp.survey.questions')}
      description={t('followUp.survey.questionsHint')}
    >
      <Card isList>
        <ListRow
          title={t('followUp.survey.npsQuestion')}
          subtitle={t('followUp.survey.npsDetail')}
          leading={<IconWell name="gauge" tone="neutral" />}
          trailing={<Icon name="lock" size={16} color={colors.textSecondary} />}
          isLast={questions.length === 0}
        />
        {questions.map((question, index) => (
          <ListRow
            key={question.id}
            title={question.text}
            subtitle={joinDetails(
              question.kind === 'choice'
                ? t('followUp.survey.options', { count: question.options.length })
                : t(`followUp.survey.kind.${question.kind}`),
              question.answerCount > 0 &&
                t('followUp.survey.answers', { count: question.answerCount }),
            )}
            leading={<IconWell name={KIND_ICONS[question.kind]} />}
            trailing={isOnline && <Icon name="ellipsis" size={18} color={colors.textSecondary} />}
            isLast={index === questions.length - 1}
            onPress={isOnline ? () => setMenuQuestion(question) : undefined}
          />
        ))}
      </Card>
      {isFull ? (
        <Text variant="detail" color={colors.textSecondary} align="center">
          {t('followUp.survey.limitReached', { count: maxQuestionCount })}
        </Text>
      ) : (
        <>
          <Button
            label={t('followUp.survey.addQuestion')}
            icon="plus"
            variant="outlined"
            isDisabled={!isOnline}
            onPress={() => setEditor({})}
          />
          <SuggestedQuestions questions={questions} />
        </>
      )}
      {menuQuestion && (
        <ActionSheet
          title={menuQuestion.text}
          actions={listActions(menuQuestion)}
          onClose={() => setMenuQuestion(null)}
        />
      )}
      {editor && <QuestionSheet question={editor.question} onClose={() => setEditor(null)} />}
    </Section>
  );
}

/** Offers one question of each kind that the survey does not have yet. */
function SuggestedQuestions({ questions }: { questions: SurveyQuestion[] }) {
  const { t } = useTranslation();
  const event = useEvent();
  const isOnline = useIsOnline();
  const add = useAction((input: QuestionInput) => createQuestion(event.id, input));
  const options = (['yes', 'maybe', 'no'] as const).map(key =>
    t(`followUp.survey.suggestion.${key}`),
  );
  const suggestions = (['rating', 'choice', 'text'] as const)
    .filter(kind => !questions.some(question => question.kind === kind))
    .map(kind => ({ kind, text: t(`followUp.survey.suggestion.${kind}`), options }));

  if (suggestions.length === 0) {
    return null;
  }
  return (
    <Section title={t('followUp.survey.suggestions')}>
      <Card isList>
        {suggestions.map((suggestion, index) => (
          <ListRow
            key={suggestion.kind}
            title={suggestion.text}
            subtitle={t(`followUp.survey.kind.${suggestion.kind}`)}
            leading={<IconWell name={KIND_ICONS[suggestion.kind]} tone="neutral" />}
            trailing={<Icon name="circle-plus" color={colors.accentText} />}
            isDisabled={!isOnline || add.isRunning}
            isLast={index === suggestions.length - 1}
            onPress={() => add.run(suggestion)}
          />
        ))}
      </Card>
    </Section>
  );
}
