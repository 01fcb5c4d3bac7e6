import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';

import { Card } from './Card';
import { Divider } from './Divider';

/** A card of rows with a divider between each pair. */
export function ListCard({ children }: { children: ReactNode }) {
  return (
    <Card style={styles.card}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: SPACING.tight } });
