import type { Tone } from '@wagelight/theme/colors';
import { MOTION, RADIUS, SPACE } from '@wagelight/theme/metrics';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Icon, IconTile } from './Icon';
import { Column, Row } from './layout';
import { spellOutDurations } from './speech';
import { Tappable, type PressHandler } from './Tappable';
import { Text } from './Text';
import { useIsTextLarge } from './textScale';
import { themedStyles } from './theme';

interface RowContent {
  title: string;
  hint?: string;
  /** A figure at the right. */
  value?: string;
  /** Quiet words at the right. */
  aside?: string;
  icon?: LucideIcon;
  /** A small mark in place of the icon. */
  swatch?: ReactNode;
  tone?: Tone;
  /** Cuts a long title short. */
  titleLines?: number;
  /** What a tap does, when the words do not say. */
  spokenAction?: string;
}

function spoken({ title, value, aside, hint, spokenAction }: RowContent): string {
  return [title, value && spellOutDurations(value), aside, hint, spokenAction]
    .filter(Boolean)
    .join(', ');
}

function Content({
  title,
  hint,
  value,
  aside,
  icon,
  swatch,
  tone,
  titleLines,
}: RowContent): ReactElement {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  return (
    <>
      {!isTextLarge && swatch}
      {icon && !isTextLarge && <IconTile icon={icon} tone={tone} />}
      <Row wrap style={styles.body}>
        <Column style={[styles.words, isTextLarge && styles.ownLine]}>
          <Text weight="bold" ink={tone === 'danger' ? tone : 'neutral'} numberOfLines={titleLines}>
            {title}
          </Text>
          {hint !== undefined && (
            <Text variant="small" ink="muted">
              {hint}
            </Text>
          )}
        </Column>
        {aside !== undefined && (
          <Text variant="small" ink="muted">
            {aside}
          </Text>
        )}
        {value !== undefined && (
          <Text weight="bold" figures>
            {value}
          </Text>
        )}
      </Row>
    </>
  );
}

/** A row that opens something. */
export function LinkRow({
  onPress,
  trailingIcon = ChevronRight,
  ...content
}: RowContent & { onPress: PressHandler; trailingIcon?: LucideIcon | null }): ReactElement {
  return (
    <Tappable aria-label={spoken(content)} onPress={onPress} style={useStyles().row}>
      <Content {...content} />
      {trailingIcon && <Icon icon={trailingIcon} ink="muted" />}
    </Tappable>
  );
}

/** A row that only informs. Its children, such as a button, stand at the right. */
export function InfoRow({
  children,
  ...content
}: RowContent & { children?: ReactNode }): ReactElement {
  return (
    <View style={useStyles().row}>
      <Content {...content} />
      {children}
    </View>
  );
}

/** One of several options, inside a view with the role `radiogroup`. */
export function ChoiceRow({
  chosen,
  onPress,
  ...content
}: RowContent & { chosen: boolean; onPress: PressHandler }): ReactElement {
  return (
    <Tappable
      role="radio"
      aria-checked={chosen}
      aria-label={spoken(content)}
      onPress={onPress}
      style={useStyles().row}
    >
      <Content {...content} />
      <Icon icon={chosen ? CircleCheck : Circle} ink={chosen ? 'primary' : 'muted'} />
    </Tappable>
  );
}

const THUMB = 26;
const TRAVEL = 20;

/** The whole row is the switch, which gives it a full-size target and one spoken label. */
export function SwitchRow({
  isOn,
  onChange,
  ...content
}: RowContent & { isOn: boolean; onChange: (isOn: boolean) => unknown }): ReactElement {
  const styles = useStyles();
  const sliding = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? TRAVEL : 0, { duration: MOTION.quick }) }],
  }));
  return (
    <Tappable
      role="switch"
      aria-checked={isOn}
      aria-label={spoken(content)}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <Content {...content} />
      <View style={[styles.track, isOn && styles.trackOn]}>
        <Animated.View style={[styles.thumb, sliding]} />
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 50,
    paddingHorizontal: SPACE.lg,
    paddingVertical: 10,
  },
  body: { flex: 1, rowGap: 0 },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: '50%' },
  ownLine: { flexBasis: '100%' },
  track: {
    width: THUMB + TRAVEL + 2 * SPACE.xxs,
    padding: SPACE.xxs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.outline,
  },
  trackOn: { backgroundColor: colors.primary.solid },
  thumb: { width: THUMB, height: THUMB, borderRadius: RADIUS.pill, backgroundColor: colors.thumb },
}));
