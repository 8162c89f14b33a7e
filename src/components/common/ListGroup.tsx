import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme';

import { AppText } from './AppText';
import { Card } from './Card';
import { Divider } from './Divider';

interface ListGroupProps {
  title?: string;
  footnote?: string;
  role?: 'radiogroup';
  children: ReactNode;
}

/** A card of rows with a divider between each two. */
export const ListGroup = ({ title, footnote, role, children }: ListGroupProps): ReactElement => (
  <View style={styles.group}>
    {title ? (
      <AppText variant="label" color="textSecondary">
        {title}
      </AppText>
    ) : null}
    <Card hasPadding={false} role={role} aria-label={role ? title : undefined} style={styles.card}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 ? <Divider /> : null}
            {row}
          </Fragment>
        ))}
    </Card>
    {footnote ? (
      <AppText variant="caption" color="textMuted">
        {footnote}
      </AppText>
    ) : null}
  </View>
);

const styles = StyleSheet.create({
  group: { gap: 6 },
  card: { paddingHorizontal: SPACING.lg },
});
