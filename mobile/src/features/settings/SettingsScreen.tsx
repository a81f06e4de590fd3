import { readWorkerName } from '@wagelight/record/work/profile';
import Briefcase from 'lucide-react-native/icons/briefcase';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useRecordQuery } from '../../data/useRecordQuery';
import type { ScreenProps } from '../../navigation/routes';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { RowCard } from '../../ui/Card';
import { LinkRow } from '../../ui/ListRow';
import { Page } from '../../ui/Page';
import { CopySettings } from '../backup/CopySettings';
import { PrivacySettings } from '../backup/PrivacySettings';
import { CoachSettings } from '../fast/CoachSettings';
import { AlertSettings } from './AlertSettings';
import { DisplaySettings } from './DisplaySettings';

export function SettingsScreen({
  route,
}: {
  route: Partial<ScreenProps<'Settings'>['route']>;
}): ReactElement {
  const forCoach = route.params?.forCoach;
  const navigation = useAppNavigation();
  const { data: name = '' } = useRecordQuery(readWorkerName);
  return (
    <Page title="Settings">
      {forCoach && <CoachSettings />}
      <RowCard>
        <LinkRow
          icon={User}
          title="Your name"
          hint={name || 'For timesheets and reports'}
          onPress={() => navigation.navigate('WorkerName', { name })}
        />
        <LinkRow
          icon={Briefcase}
          title="Clients"
          hint="Names, rates and tasks"
          onPress={() => navigation.navigate('Clients')}
        />
      </RowCard>
      <CopySettings />
      <DisplaySettings />
      <AlertSettings />
      {!forCoach && <CoachSettings />}
      <PrivacySettings />
    </Page>
  );
}
