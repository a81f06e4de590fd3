import type { UseQueryResult } from '@tanstack/react-query';
import { RADIUS, SPACE } from '@wagelight/theme/metrics';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { Failure } from './Placeholder';
import { themedStyles } from './theme';
import { usePulse } from './usePulse';

function Skeleton(): ReactElement {
  const styles = useStyles();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.skeleton, usePulse()]}
    >
      <View style={styles.block} />
      <View style={[styles.block, styles.tall]} />
    </Animated.View>
  );
}

/** What stands in for a query's result while it loads, or after it has failed. */
export function NotLoaded({ query }: { query: UseQueryResult }): ReactElement {
  if (!query.isError) return <Skeleton />;
  return (
    <Failure
      title="This could not be read"
      message="Nothing in your record has been changed."
      onRetry={() => query.refetch()}
    />
  );
}

/** A failed read hides the figures from before it, which may now be wrong. */
export function Loaded<Data>({
  query,
  children,
}: {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}): ReactNode {
  return query.isSuccess ? children(query.data) : <NotLoaded query={query} />;
}

const useStyles = themedStyles(colors => ({
  skeleton: { gap: SPACE.md },
  block: { height: 52, borderRadius: RADIUS.card, backgroundColor: colors.track },
  tall: { height: 140 },
}));
