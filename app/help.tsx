import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  HelpArticleList,
  HelpSearchForm,
  HelpSearchResult,
  QueryContent,
  Screen,
  TicketOffer,
} from '@/components';
import { useHelpArticles } from '@/hooks/useHelpGuide';

export default function HelpScreen() {
  const { t } = useTranslation();
  const [question, setQuestion] = useState('');
  const articlesQuery = useHelpArticles();

  return (
    <Screen title={t('help.title')} updatedAt={articlesQuery.dataUpdatedAt}>
      <HelpSearchForm onSearch={setQuestion} />
      {question ? (
        <>
          <HelpSearchResult question={question} />
          <Button variant="text" label={t('help.browse')} onPress={() => setQuestion('')} />
        </>
      ) : (
        <>
          <TicketOffer />
          <QueryContent query={articlesQuery}>
            {(articles) => <HelpArticleList articles={articles} />}
          </QueryContent>
        </>
      )}
    </Screen>
  );
}
