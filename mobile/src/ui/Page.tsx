import { SPACE } from '@wagelight/theme/metrics';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useClose } from '../navigation/useAppNavigation';
import { AboveKeyboard } from './AboveKeyboard';
import { Body, type BodyProps } from './Body';
import { IconButton } from './IconButton';
import { Row } from './layout';
import { Text } from './Text';

interface PageProps extends BodyProps {
  title: string;
  /** An outlined `IconButton` at the right of the title. */
  action?: ReactNode;
}

/** As in iOS's own bars, the title grows little, which leaves the room to the page. */
const TITLE_SCALE = 1.2;

/** A screen that covers the tabs. */
export function Page({ title, action, ...body }: PageProps): ReactElement {
  const close = useClose();
  const { bottom } = useSafeAreaInsets();
  return (
    <AboveKeyboard>
      <View
        // iOS would drop a view that only lays out, and VoiceOver's escape gesture with it.
        collapsable={false}
        onAccessibilityEscape={close}
        style={[styles.page, { paddingBottom: Math.max(bottom, SPACE.sm) }]}
      >
        <Row gap="md" style={styles.header}>
          <IconButton icon={ChevronLeft} label="Back" outlined onPress={close} />
          <Text variant="headline" role="heading" maxFontSizeMultiplier={TITLE_SCALE} grow>
            {title}
          </Text>
          {action}
        </Row>
        <Body {...body} />
      </View>
    </AboveKeyboard>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  header: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.md, paddingBottom: SPACE.sm },
});
