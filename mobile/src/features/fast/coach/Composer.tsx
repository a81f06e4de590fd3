import { PROVIDERS } from '@wagelight/coach/providers';
import type { CoachProvider } from '@wagelight/core/fasting/provider';
import { newId, type Id } from '@wagelight/core/id';
import { addQuestion } from '@wagelight/record/coach/questions';
import { SPACE } from '@wagelight/theme/metrics';
import { useImperativeHandle, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import { useRun } from '../../../data/useRun';
import { Button } from '../../../ui/Button';
import { TextBox } from '../../../ui/form/TextBox';
import { useDiscardGuard } from '../../../ui/form/useDiscardGuard';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { whileUnderWay } from './useDelivery';

export interface ComposerHandle {
  /** Puts text in the field, after whatever is there. */
  add(text: string): void;
}

interface ComposerProps {
  provider: CoachProvider;
  onStored: (questionId: Id) => void;
  ref: Ref<ComposerHandle>;
}

export function Composer({ provider, onStored, ref }: ComposerProps): ReactElement {
  const run = useRun();
  const [text, setText] = useState('');
  const isEmpty = text.trim() === '';
  useDiscardGuard(!isEmpty);
  useImperativeHandle(ref, () => ({ add: more => setText(typed => `${typed}\n${more}`.trim()) }));

  const send = async (): Promise<void> => {
    const id = newId();
    await whileUnderWay(id, () => run(addQuestion, { id, text }));
    // What was typed while the question was being stored stays.
    setText(typed => (typed.startsWith(text) ? typed.slice(text.length) : ''));
    onStored(id);
  };

  return (
    <>
      <Row style={styles.row}>
        <Column style={styles.field}>
          <TextBox
            label="Your question"
            multiline
            numberOfLines={2}
            contentStyle={styles.lines}
            value={text}
            onChangeText={setText}
          />
        </Column>
        <Button label="Send" tone="info" disabled={isEmpty} onPress={send} />
      </Row>
      <Text variant="caption" ink="muted" centered maxFontSizeMultiplier={1.4}>
        Goes to {PROVIDERS[provider].name}, whose charges apply. Not medical advice.
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end' },
  field: { flex: 1 },
  lines: { maxHeight: 120, paddingTop: SPACE.md, paddingBottom: SPACE.md },
});
