import { SPACE } from '@wagelight/theme/metrics';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { Body, type BodyProps } from './Body';
import { IconButton } from './IconButton';
import { Column, Row } from './layout';
import { Text } from './Text';
import { LARGEST_STANDARD_SCALE } from './textScale';

interface TabPageProps extends BodyProps {
  eyebrow: string;
  title: string;
  /** An outlined `IconButton` beside the gear. */
  action?: ReactNode;
}

export function TabPage({ eyebrow, title, action, ...body }: TabPageProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <View style={[styles.page, { paddingTop: useSafeAreaInsets().top }]}>
      <Row style={styles.header}>
        <Column grow>
          <Text variant="label" ink="muted" maxFontSizeMultiplier={LARGEST_STANDARD_SCALE}>
            {eyebrow}
          </Text>
          <Text variant="title" role="heading">
            {title}
          </Text>
        </Column>
        {action}
        <IconButton
          icon={Settings}
          label="Settings"
          outlined
          onPress={() => navigation.navigate('Settings')}
        />
      </Row>
      <Body {...body} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  header: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.md, paddingBottom: SPACE.sm },
});
