import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Card, ListRow, Row } from '@/components';
import { useSession } from '@/context/SessionContext';
import { useCategories } from '@/hooks/useCatalogue';
import { useSkipSurvey } from '@/hooks/usePreferences';

/** Offers the survey to a new shopper until they answer or skip it. */
export function SurveyOfferCard() {
  const { t } = useTranslation('recommendations');
  const navigation = useNavigation();
  const { user } = useSession();
  const categories = useCategories();
  const skipSurvey = useSkipSurvey();

  if (!user || user.isSurveyOffered || categories.length === 0) return null;
  return (
    <Card>
      <ListRow icon="sparkles" title={t('survey.question')} subtitle={t('survey.offer')} />
      <Row isWrapping>
        <Button
          variant="tinted"
          isCompact
          isFlexible
          label={t('survey.skip')}
          onPress={skipSurvey.run}
        />
        <Button
          isCompact
          isFlexible
          label={t('survey.start')}
          onPress={() => navigation.navigate('Preferences')}
        />
      </Row>
    </Card>
  );
}
