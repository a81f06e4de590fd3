import { keyForm } from '@wagelight/coach/account';
import { PROVIDERS } from '@wagelight/coach/providers';
import { COACH_PROVIDERS } from '@wagelight/core/fasting/provider';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../navigation/routes';
import { FormText } from '../../../ui/form/fields';
import { FormChoice } from '../../../ui/form/FormChoice';
import { FormSheet } from '../../../ui/form/FormSheet';
import { useSaveForm } from '../../../ui/form/useSaveForm';
import { Column } from '../../../ui/layout';
import { Notice } from '../../../ui/Notice';
import { Text } from '../../../ui/Text';
import { useSetKey } from './useSetKey';

const OPTIONS = COACH_PROVIDERS.map(value => ({ value, label: PROVIDERS[value].name }));

export function KeySheet({ route }: ScreenProps<'CoachKey'>): ReactElement {
  const present = route.params.provider;
  const form = useSaveForm({
    schema: keyForm,
    initial: { provider: present ?? COACH_PROVIDERS[0], key: '' },
    save: useSetKey(),
  });
  const provider = form.watch('provider');
  const { name, keyPage } = PROVIDERS[provider];

  return (
    <FormSheet title="Provider and key" form={form} saveLabel="Save key">
      <FormChoice form={form} name="provider" label="Provider" options={OPTIONS} />
      <FormText
        form={form}
        name="key"
        label="API key"
        hint="Kept in this iPhone’s Keychain, and never in iCloud."
        secureTextEntry
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      <Column>
        <Text variant="small" ink="muted">
          {name} charges you for each question. Make a key at:
        </Text>
        {/* On its own, because iOS copies the whole of a text. */}
        <Text variant="small" selectable>
          {keyPage}
        </Text>
      </Column>
      {present !== null && provider !== present && (
        <Notice
          message={`This removes your ${PROVIDERS[present].name} key and starts a new chat. Nothing goes to ${name} until you agree.`}
        />
      )}
    </FormSheet>
  );
}
