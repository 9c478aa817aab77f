import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Report } from '../../api/reports';
import type { Schemas } from '../../api/types';
import { Button } from '../../components/Button';
import { BarRow } from '../../components/charts/BarRow';
import { Text } from '../../components/Text';
import { colors, radii, spacing } from '../../constants/theme';
import { formatCount, formatPercent } from '../../i18n/formatNumber';
import { joinDetails } from '../../i18n/formatText';
import { roundRating } from './ratings';
import { CardGroup, NoData, ReportCard } from './ReportCard';

const COLLAPSED_TEXT_COUNT = 3;

type QuestionResult = Schemas['ReportQuestion'];

export function SurveyAnswersCard({ questions }: Pick<Report, 'questions'>) {
  const { t } = useTranslation();
  const hasAnswers = questions.some(question => question.answerCount > 0);
  return (
    <ReportCard title={t('reports.survey.title')}>
      {hasAnswers ? (
        questions.map(question => <QuestionAnswers key={question.id} question={question} />)
      ) : (
        <NoData
          icon="message-square-heart"
          message={t(`reports.survey.${questions.length > 0 ? 'noAnswers' : 'noQuestions'}`)}
        />
      )}
    </ReportCard>
  );
}

function QuestionAnswers({ question }: { question: QuestionResult }) {
  const { t } = useTranslation();
  const { kind, answerCount, averageRating } = question;
  const isRating = kind === 'rating';
  const rows = isRating ? [...question.valueCounts].reverse() : question.valueCounts;
  return (
    <CardGroup>
      <View>
        <Text variant="bodyStrong">{question.text}</Text>
        <Text variant="caption" color={colors.textSecondary}>
          {joinDetails(
            averageRating !== null &&
              t('reports.survey.average', { rating: roundRating(averageRating) }),
            t('reports.survey.answers', { count: answerCount }),
            question.isRemoved && t('reports.survey.removed'),
          )}
        </Text>
      </View>
      {answerCount > 0 &&
        rows.map(({ value, count }) => (
          <BarRow
            key={value}
            label={joinDetails(
              isRating ? t('reports.survey.stars', { count: Number(value) }) : value,
              formatCount(count),
            )}
            valueLabel={formatPercent(count / answerCount)}
            value={count}
            total={answerCount}
          />
        ))}
      {kind === 'text' && <TextAnswers question={question} />}
    </CardGroup>
  );
}

function TextAnswers({ question: { recentTexts, answerCount } }: { question: QuestionResult }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const texts = isExpanded ? recentTexts : recentTexts.slice(0, COLLAPSED_TEXT_COUNT);
  const hiddenCount = recentTexts.length - texts.length;
  return (
    <>
      {texts.map((text, index) => (
        <View key={index} style={styles.quote}>
          <Text variant="detail" selectable>
            {text}
          </Text>
        </View>
      ))}
      {hiddenCount > 0 && (
        <Button
          label={t('reports.survey.showMore', { count: hiddenCount })}
          variant="text"
          onPress={() => setIsExpanded(true)}
        />
      )}
      {isExpanded && answerCount > texts.length && (
        <Text variant="caption" color={colors.textSecondary}>
          {t('reports.survey.latestOnly', { count: texts.length })}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  quote: { padding: spacing.grid, borderRadius: radii.tile, backgroundColor: colors.panel },
});
