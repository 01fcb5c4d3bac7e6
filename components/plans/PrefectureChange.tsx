import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Paragraph } from '@/components/ui/Paragraph';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { FieldError } from '@/components/ui/FieldError';
import { SPACING } from '@/constants/theme';
import { usePlanTexts } from '@/hooks/usePlanTexts';
import { useSubmission } from '@/hooks/useSubmission';
import { useTranslation } from '@/hooks/useTranslation';
import type { PrefectureChoice } from '@/services/api/generated';
import { changePrefecture } from '@/store/purchaseThunks';

import { PrefectureField } from './PrefectureField';

interface PrefectureChangeProps {
  choice: PrefectureChoice;
  /** The prefecture of the locked station that the user asked for. */
  suggestedCode: number | null;
}

/** Chooses or changes the prefecture of a running prefecture subscription. */
export function PrefectureChange({ choice, suggestedCode }: PrefectureChangeProps) {
  const { translate } = useTranslation();
  const { formatPlanDate, getErrorMessage, getPrefectureName } = usePlanTexts();
  const { submit, isPending: isSaving, error } = useSubmission();
  const [draftCode, setDraftCode] = useState(suggestedCode);
  const [isConfirming, setIsConfirming] = useState(false);

  const { prefectureCode: currentCode, lockedUntil } = choice;
  const newCode = lockedUntil === null && draftCode !== currentCode ? draftCode : null;
  const isFirstChoice = currentCode === null;
  const prefecture = draftCode === null ? '' : getPrefectureName(draftCode);
  const hint = lockedUntil
    ? translate('plans.prefecture.lockedHint', { date: formatPlanDate(lockedUntil) })
    : translate(isFirstChoice ? 'plans.prefecture.chooseHint' : 'plans.prefecture.changeHint');

  async function saveChoice() {
    if (newCode === null) return;
    await submit(changePrefecture(newCode));
    setIsConfirming(false);
  }

  return (
    <Card style={styles.card}>
      <PrefectureField
        label={translate(
          newCode === null || isFirstChoice
            ? 'plans.prefecture.label'
            : 'plans.prefecture.newLabel',
        )}
        value={newCode ?? currentCode}
        onChange={setDraftCode}
        isLocked={lockedUntil !== null}
      />
      <Paragraph variant="secondary" color="muted">
        {hint}
      </Paragraph>
      <FieldError message={error && getErrorMessage(error.code)} />
      {newCode !== null && (
        <Button
          isCompact
          variant={isFirstChoice ? 'primary' : 'secondary'}
          label={translate(isFirstChoice ? 'plans.prefecture.choose' : 'plans.prefecture.change', {
            prefecture,
          })}
          isBusy={isSaving}
          onPress={() => (isFirstChoice ? void saveChoice() : setIsConfirming(true))}
        />
      )}
      <ConfirmationSheet
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={translate('plans.prefecture.confirmTitle', { prefecture })}
        message={translate('plans.prefecture.confirmMessage', {
          current: isFirstChoice ? '' : getPrefectureName(currentCode),
        })}
        confirmLabel={translate('plans.prefecture.confirm')}
        isBusy={isSaving}
        onConfirm={() => void saveChoice()}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.gap } });
