import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { PUBLICATIONS } from '@/constants/publications';
import { useOpenWebPage } from '@/hooks/useOpenWebPage';
import { useTheme } from '@/theme';

export const PublicationList = (): ReactElement => {
  const { colors } = useTheme();
  const openWebPage = useOpenWebPage();

  return (
    <ListGroup>
      {PUBLICATIONS.map(({ shortCitation, journalReference, doi }) => (
        <ListRow
          key={doi}
          title={shortCitation}
          subtitle={journalReference}
          hasChevron={false}
          onPress={() => openWebPage(`https://doi.org/${doi}`)}
        >
          <ArrowUpRight size={18} color={colors.textMuted} />
        </ListRow>
      ))}
    </ListGroup>
  );
};
