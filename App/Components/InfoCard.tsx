import type {ReactNode} from 'react';
import {View} from 'react-native';

import {CommonStyles, createThemedStyles, getTintedFrame, Sizes, Spacing} from '../Theme';
import {SectionLabel} from './SectionLabel';

interface InfoCardProps {
  /** Shown above the card. */
  title?: string;
  children: ReactNode;
}

export function InfoCard({title, children}: InfoCardProps) {
  const styles = useStyles();
  return (
    <View style={CommonStyles.stack}>
      {title !== undefined && <SectionLabel>{title}</SectionLabel>}
      <View style={styles.card}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  card: {
    gap: Spacing.sm,
    padding: Spacing.md,
    ...getTintedFrame(palette, Sizes.cardRadius),
  },
}));
