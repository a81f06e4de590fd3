import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { RowCard } from '../../ui/Card';
import { LinkRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { useDeleteAll } from './useDeleteAll';

export function PrivacySettings(): ReactElement {
  const navigation = useAppNavigation();
  const deleteAll = useDeleteAll();
  return (
    <Section title="Privacy">
      <RowCard>
        <LinkRow
          icon={ShieldCheck}
          title="About Wagelight"
          hint="Privacy promise and licenses"
          onPress={() => navigation.navigate('About')}
        />
        <LinkRow
          icon={Trash}
          tone="danger"
          title="Delete all data"
          trailingIcon={null}
          onPress={deleteAll}
        />
      </RowCard>
    </Section>
  );
}
