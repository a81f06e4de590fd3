import type { Measure } from '@wagelight/core/measures/measure';
import { cleanText } from '@wagelight/core/text';
import { writeOwnWords } from '@wagelight/record/measures/rules';
import { useState, type ReactElement } from 'react';
import { useAutosave } from '../../data/useAutosave';
import { useRun } from '../../data/useRun';
import { TextBox, type TextBoxProps } from '../../ui/form/TextBox';

/** Saved as typed. Give it, or its parent, the rule's id as a key. */
export function OwnWordsField({
  measure: { rule, words },
  ...box
}: { measure: Measure } & Pick<TextBoxProps, 'hint' | 'aria-label'>): ReactElement {
  const run = useRun();
  const [draft, setDraft] = useState<string | null>(null);
  const [isFocused, setIsFocused] = useState(false);
  const { save, problem } = useAutosave((typed: string) =>
    run(writeOwnWords, { ruleId: rule.id, words: typed }),
  );

  // A rule has a field on its card and on its page. One that is left goes back to following the record.
  if (!isFocused && draft === words) setDraft(null);

  return (
    <TextBox
      label="In your words"
      placeholder="Say it the way you would"
      multiline
      scrollEnabled={false}
      returnKeyType="done"
      submitBehavior="blurAndSubmit"
      error={problem}
      value={draft ?? words}
      onFocus={() => setIsFocused(true)}
      onBlur={() => {
        setIsFocused(false);
        if (problem !== undefined && draft !== null) void save(draft);
      }}
      onChangeText={typed => {
        setDraft(cleanText(typed));
        void save(typed);
      }}
      {...box}
    />
  );
}
