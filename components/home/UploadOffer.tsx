import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EqualColumns } from '@/components/ui/EqualColumns';
import { Paragraph } from '@/components/ui/Paragraph';
import { SPACING } from '@/constants/theme';
import { useAppDispatch, useAppSelector } from '@/hooks/useRedux';
import { useToast } from '@/hooks/useToast';
import { useTranslation } from '@/hooks/useTranslation';
import { uploadTrialSimulations } from '@/store/savedSimulations/editThunks';
import { selectIsUploadOffered, selectTrialSimulations } from '@/store/savedSimulations/selectors';
import { uploadDeclined } from '@/store/savedSimulations/slice';

/** Offers the trial simulations to the account that has signed in, until the user answers. */
export function UploadOffer() {
  const { translate } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const trialSimulations = useAppSelector(selectTrialSimulations);
  const isOffered = useAppSelector(selectIsUploadOffered);
  if (!isOffered) return null;

  function acceptOffer() {
    dispatch(uploadTrialSimulations(trialSimulations));
    showToast(translate('home.upload.done'));
  }

  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="heading">
        {translate('home.upload.title', { count: trialSimulations.length })}
      </AppText>
      <Paragraph variant="secondary" color="muted" style={styles.message}>
        {translate('home.upload.message')}
      </Paragraph>
      <EqualColumns>
        <Button
          variant="secondary"
          isCompact
          label={translate('home.upload.decline')}
          onPress={() => dispatch(uploadDeclined())}
        />
        <Button isCompact label={translate('home.upload.accept')} onPress={acceptOffer} />
      </EqualColumns>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.tight },
  message: { marginBottom: SPACING.small },
});
