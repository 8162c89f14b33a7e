import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Screen } from '@/components/layout/Screen';
import { ConfirmDialog } from '@/components/overlay/ConfirmDialog';
import { DiscardChangesDialog } from '@/components/overlay/DiscardChangesDialog';
import { useGoalForm } from '@/hooks/goals/useGoalForm';
import { useScrollToFields } from '@/hooks/goals/useScrollToFields';
import type { GoalStatus } from '@/services/goals/readGoalStatus';
import { SPACING } from '@/theme';
import type { Profile } from '@/types/profile';

import { GoalFields } from './GoalFields';
import { GoalIntroduction } from './GoalIntroduction';
import { GoalOverview } from './GoalOverview';

interface GoalEditorProps {
  header: ReactNode;
  profile: Profile;
  status: GoalStatus;
}

/** The loaded Goal screen: the progress above the form that sets or changes the goal. */
export const GoalEditor = ({ header, profile, status }: GoalEditorProps): ReactElement => {
  const { goal, latestWeightKg } = status;
  const form = useGoalForm(profile, status);
  const { scrollViewRef, onFieldsLayout } = useScrollToFields();

  return (
    <Screen
      header={header}
      footer={
        <Button
          label="Save goal"
          isLoading={form.isSaving}
          isDisabled={goal !== null && !form.isDirty}
          onPress={() => form.submitForm(() => scrollViewRef.current?.scrollToEnd())}
        />
      }
      scrollViewRef={scrollViewRef}
    >
      {goal ? (
        <GoalOverview goal={goal} currentKg={latestWeightKg ?? goal.startKg} />
      ) : (
        <GoalIntroduction latestWeightKg={latestWeightKg} />
      )}
      <View onLayout={onFieldsLayout} style={styles.fields}>
        <GoalFields control={form.control} status={status} />
      </View>
      <ConfirmDialog
        title="Check this target"
        message={form.warning ?? ''}
        confirmLabel="Save anyway"
        cancelLabel="Change the target"
        isDestructive
        isVisible={form.warning !== null}
        onConfirm={form.confirmWarning}
        onCancel={form.dismissWarning}
      />
      <DiscardChangesDialog hasUnsavedChanges={form.isDirty && !form.isSaving} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  fields: { gap: SPACING.md },
});
