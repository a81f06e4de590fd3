import { formatPastStamp } from '@wagelight/core/fasting/words';
import { RADIUS, SPACE } from '@wagelight/theme/metrics';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useLiveWords } from '../../../store/useLive';
import { Column } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { themedStyles } from '../../../ui/theme';
import { QuestionStatus, type MessageProps } from './QuestionStatus';

export const Message = memo(function Message(props: MessageProps): ReactElement {
  const { role, text, createdAt, cutShort, endsChat, unanswered } = props.message;
  const styles = useStyles();
  const time = useLiveWords(at => formatPastStamp(createdAt, at.zone, at));
  return (
    <Column gap="sm">
      <View accessible style={[styles.bubble, styles[role]]}>
        <Text variant="caption" weight="bold" ink="info">
          {role === 'user' ? 'You' : 'Coach'} · {time}
        </Text>
        <Text selectable>{text}</Text>
        {cutShort && (
          <Text variant="small" ink="warning">
            This answer was cut short.
          </Text>
        )}
      </View>
      {unanswered && <QuestionStatus {...props} {...unanswered} />}
      {endsChat && (
        <Text variant="small" ink="muted" centered style={styles.newChat}>
          New chat. The coach does not see the messages above.
        </Text>
      )}
    </Column>
  );
});

const useStyles = themedStyles(colors => ({
  bubble: {
    maxWidth: '88%',
    gap: SPACE.xxs,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.card,
  },
  user: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: RADIUS.sm,
    backgroundColor: colors.info.tint,
  },
  assistant: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: RADIUS.sm,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  newChat: { marginVertical: SPACE.sm },
}));
