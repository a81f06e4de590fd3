import Briefcase from 'lucide-react-native/icons/briefcase';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Placeholder } from '../../ui/Placeholder';

export function NoClients(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Placeholder
      icon={Briefcase}
      title="No clients yet"
      message="A client is whoever pays you: an employer or a customer. All it takes is a name and an hourly rate."
      action={{
        label: 'Add a client',
        icon: Plus,
        onPress: () => navigation.navigate('NewClient', {}),
      }}
    />
  );
}
