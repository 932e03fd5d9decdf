import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { Footer } from '../../components/layout/Footer';
import { Screen } from '../../components/layout/Screen';
import { type HabitPlan, hasChanges, lacksWeekday } from '../../domain/loopImport/importPlan';
import type { ImportReview } from '../../store/actions/importActions';
import { SPACING } from '../../theme/tokens';
import { HabitCard, type HabitChoice } from './HabitCard';

interface HabitReviewProps {
  header: ReactElement;
  review: ImportReview;
  onImport: (plans: HabitPlan[]) => void;
  onClose: () => void;
}

export function HabitReview({ header, review, onImport, onClose }: HabitReviewProps): ReactElement {
  const { t } = useTranslation();
  const { plans, unmatchedFileNames } = review;
  const [choices, setChoices] = useState(() =>
    plans.map((plan): HabitChoice => ({ plan, isIncluded: hasChanges(plan) })),
  );
  const replaceChoice = useCallback((choice: HabitChoice) => {
    setChoices((current) =>
      current.map((other) => (other.plan.taskId === choice.plan.taskId ? choice : other)),
    );
  }, []);
  const includedPlans = choices.filter((choice) => choice.isIncluded).map(({ plan }) => plan);
  const invalidPlan = includedPlans.find(lacksWeekday);
  const isUpToDate = !plans.some(hasChanges);

  const summary = (
    <View style={styles.summary}>
      <AppText role="heading" aria-level={2} variant="headline">
        {t('loopImport.review.title', { count: plans.length })}
      </AppText>
      <AppText color="onSurfaceVariant">
        {t(`loopImport.review.${isUpToDate ? 'upToDateMessage' : 'message'}`)}
      </AppText>
      {unmatchedFileNames.length > 0 && (
        <Banner
          message={t('loopImport.review.unmatchedFiles', {
            fileNames: unmatchedFileNames.join(', '),
          })}
        />
      )}
    </View>
  );

  return (
    <Screen>
      {header}
      <FlatList
        data={choices}
        keyExtractor={(choice) => choice.plan.taskId}
        renderItem={({ item }) => <HabitCard choice={item} onChange={replaceChoice} />}
        ListHeaderComponent={summary}
        contentContainerStyle={styles.list}
      />
      <Footer>
        <FieldError
          message={
            invalidPlan && t('loopImport.review.weekdayRequired', { title: invalidPlan.title })
          }
        />
        {isUpToDate ? (
          <Button label={t('common.done')} onPress={onClose} />
        ) : (
          <Button
            label={t('loopImport.review.import', { count: includedPlans.length })}
            isDisabled={includedPlans.length === 0 || invalidPlan !== undefined}
            onPress={() => onImport(includedPlans)}
          />
        )}
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md, paddingHorizontal: SPACING.page, paddingVertical: SPACING.md },
  summary: { gap: SPACING.sm, paddingBottom: SPACING.xs },
});
