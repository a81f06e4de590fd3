import { keyForm } from '@wagelight/coach/account';
import { PROVIDERS } from '@wagelight/coach/providers';
import { COACH_PROVIDERS } from '@wagelight/core/fasting/provider';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { ScreenProps } from '../../../navigation/routes';
import { FormText } from '../../../ui/form/fields';
import { FormSheet } from '../../../ui/form/FormSheet';
import { useSaveForm } from '../../../ui/form/useSaveForm';
import { Notice } from '../../../ui/Notice';
import { Segments } from '../../../ui/Segments';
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
  const { value: provider, onChange } = useController({
    control: form.control,
    name: 'provider',
  }).field;
  const { name, keyPage } = PROVIDERS[provider];

  return (
    <FormSheet title="Provider and key" form={form} saveLabel="Save key">
      <Segments label="Provider" options={OPTIONS} value={provider} onChange={onChange} />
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
      <Text variant="small" ink="muted" selectable>
        Make a key at {keyPage}. {name}’s usage charges apply.
      </Text>
      {present !== null && provider !== present && (
        <Notice
          message={`This removes your ${PROVIDERS[present].name} key and starts a new chat. Nothing goes to ${name} until you agree.`}
        />
      )}
    </FormSheet>
  );
}
